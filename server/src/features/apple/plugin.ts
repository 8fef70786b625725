export function applePlugin(): void {}
