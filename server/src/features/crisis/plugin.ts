export function crisisPlugin(): void {}
