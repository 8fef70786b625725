export function chatPlugin(): void {}
