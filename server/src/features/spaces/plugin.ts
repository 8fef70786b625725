export function spacesPlugin(): void {}
