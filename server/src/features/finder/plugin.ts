export function finderPlugin(): void {}
