export function vaultPlugin(): void {}
