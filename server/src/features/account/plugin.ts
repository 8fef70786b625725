export function accountPlugin(): void {}
