import type { Profile } from '@grief/shared/contract/profile';
import { formatDay, localDay } from '@grief/shared/dates';
import { html } from '@grief/shared/html';
import { paper } from '../../ui/paper';

const STYLES = html`<style>
  .code {
    display: grid;
    grid-template-columns: repeat(4, 1fr);
    gap: 8pt;
    margin: 18pt 0 6pt;
  }
  .code div {
    padding: 4pt 0 6pt;
    border: 1pt solid;
    border-radius: 6pt;
    text-align: center;
  }
  .code small {
    display: block;
    font-size: 10pt;
  }
  .code b {
    font:
      600 22pt/1.3 Menlo,
      Consolas,
      'DejaVu Sans Mono',
      monospace;
    letter-spacing: 3pt;
  }
  h2 {
    margin: 16pt 0 0;
    font-size: 15pt;
  }
  p,
  ol {
    margin: 4pt 0;
    white-space: normal;
  }
</style>`;

export function recoverySheet(groups: string[], { displayName, email }: Profile, serverUrl: string): string {
  const body = html`
    <p class="soft">Grief Support Companion</p>
    <h1>Recovery sheet for your document vault</h1>
    <p>For <bdi>${displayName}</bdi>, made on ${formatDay(localDay())}.</p>
    <p>If you lose your phone or computer, this code gets your documents back.</p>
    <div class="code">
      ${groups.map((group, index) => html`<div><small class="soft">Group ${index + 1}</small><b>${group}</b></div>`)}
    </div>
    <p class="soft">Capitals and spaces do not matter. 0 is zero and 1 is one.</p>
    <h2>How to use it</h2>
    <ol>
      <li>On your new phone or computer, open the app or go to ${serverUrl}</li>
      <li>Sign in${email ? ` as ${email}` : ' as you usually do.'}</li>
      <li>Choose <strong>Document vault</strong>, then <strong>Unlock my vault</strong>.</li>
      <li>Choose <strong>Use my recovery sheet</strong>, and type the code.</li>
    </ol>
    <h2>Keep it safe</h2>
    <p>
      Keep this sheet with your important papers. We have no copy, and will never ask you for it by phone or
      email. If you lose it, make a new one in the vault, and this one will stop working.
    </p>
  `;
  return paper('Recovery sheet', body, STYLES);
}
