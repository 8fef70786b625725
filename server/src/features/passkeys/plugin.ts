export function passkeysPlugin(): void {}
