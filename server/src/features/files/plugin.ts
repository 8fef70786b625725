export function filesPlugin(): void {}
