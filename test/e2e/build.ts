import { buildWebApp } from '../support/browser';

export default async function build() {
  if (!process.env.SKIP_BUILD) await buildWebApp();
}
