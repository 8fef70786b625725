export function premiumPlugin(): void {}
