export interface PickOptions {
  accept: string;
  multiple?: boolean;
  capture?: string;
}

/** Opens the browser's file chooser. Gives nothing if the user closes it. */
export function pickFiles(options: PickOptions): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true }, options);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}
