export function memorialPlugin(): void {}
