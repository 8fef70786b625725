export function audioPlugin(): void {}
