import { readFileSync } from 'node:fs';
import { box, CannotOpen, newKeyPair, newSecretKey, seal, unbox, unseal } from '@grief/shared/vault/crypto';
import { fileNameOf } from '@grief/shared/vault/details';
import { sizeProblem, typeOf, typeProblem } from '@grief/shared/vault/file-check';
import { givesKnownAnswers } from '@grief/shared/vault/known-answers';
import { BOX_OVERHEAD, MAX_DOCUMENT_BYTES } from '@grief/shared/vault/limits';
import { groupsOf, newRecoveryCode, RecoveryCode } from '@grief/shared/vault/recovery-code';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { GARDEN_HEIC, GARDEN_JPEG } from '../support/files';
import { pdfOf } from '../support/pdf';

describe('cryptography', () => {
  const [key, secret] = [newSecretKey(), newSecretKey()];

  test('a box opens only whole, with its own key, in its own context', async () => {
    const boxed = await box(key, secret, ['a', 1]);
    expect(boxed).toHaveLength(secret.length + BOX_OVERHEAD);
    expect(await unbox(key, boxed, ['a', 1])).toEqual(secret);
    await expect(unbox(key, boxed, ['a', 2])).rejects.toThrow(CannotOpen);
    await expect(unbox(newSecretKey(), boxed, ['a', 1])).rejects.toThrow(CannotOpen);
    for (let at = 0; at < boxed.length; at++) {
      await expect(unbox(key, boxed.with(at, boxed[at] ^ 1), ['a', 1])).rejects.toThrow(CannotOpen);
      await expect(unbox(key, boxed.slice(0, at), ['a', 1])).rejects.toThrow(CannotOpen);
    }
  });

  test('a seal opens only for its recipient, in its own context', async () => {
    const pair = await newKeyPair();
    const sealed = await seal(pair.publicKey, secret, ['a']);
    expect(await unseal(pair, sealed, ['a'])).toEqual(secret);
    await expect(unseal(pair, sealed, ['b'])).rejects.toThrow(CannotOpen);
    await expect(unseal(await newKeyPair(), sealed, ['a'])).rejects.toThrow(CannotOpen);
  });

  test('the known answers catch a WebCrypto that agrees only with itself', async () => {
    expect(await givesKnownAnswers()).toBe(true);
    onTestFinished(() => vi.restoreAllMocks());
    for (const way of ['encrypt', 'decrypt']) {
      const real = crypto.subtle[way].bind(crypto.subtle);
      vi.spyOn(crypto.subtle, way).mockImplementation(({ name, iv }, ...rest) => real({ name, iv }, ...rest));
    }
    expect(await givesKnownAnswers()).toBe(false);
  });
});

describe('a recovery code', () => {
  const code = newRecoveryCode();
  const problemWith = (typed) => RecoveryCode.safeParse(typed).error?.issues[0].message;
  const slip = (text, at) => text.slice(0, at) + (text[at] === '7' ? 'T' : '7') + text.slice(at + 1);

  test('is read however it is typed', () => {
    const typed = ` ${groupsOf(code).join(' – ').toLowerCase().replace(/0/g, 'o').replace(/1/g, 'l')}\n`;
    expect(RecoveryCode.parse(typed)).toBe(code);
  });

  test('names the group with one slip, and notices any two', () => {
    for (let at = 0; at < code.length; at++) {
      expect(problemWith(slip(code, at))).toContain(`group ${Math.floor(at / 4) + 1} `);
      for (let other = 0; other < at; other++)
        expect(problemWith(slip(slip(code, at), other))).toContain('typing mistake');
    }
  });

  test('names a missing or impossible character', () => {
    expect(problemWith(code.slice(1))).toContain('this is 27');
    expect(problemWith(`U${code.slice(1)}`)).toContain('no "U"');
  });
});

describe('a chosen file', () => {
  const latin = (text) => Buffer.from(text, 'latin1');

  test('is judged by its contents', () => {
    const files = [
      pdfOf(['a']),
      latin('\xEF\xBB\xBF\n%PDF-1.7'),
      readFileSync(GARDEN_JPEG),
      readFileSync(GARDEN_HEIC),
      latin('\x89PNG\r\n\x1A\n'),
    ];
    expect(files.map(typeOf)).toEqual(['pdf', 'pdf', 'jpg', 'heic', 'png']);
  });

  test.each([
    ['will.pdf', '<!DOCTYPE html><!-- %PDF-1.4 -->', 'a web page'],
    ['will.DOCX', 'PK\x03\x04', 'a Word document'],
    ['papers.zip', 'PK\x03\x04 will.pdf %PDF-1.4', 'a .zip file'],
    ['scan.jpg', 'RIFF\0\0\0\0WEBP', 'a WebP picture'],
    ['scan.heic', '\0\0\0\x1Cftypavif\0\0\0\0mif1', 'an AVIF picture'],
    ['will.pdf', 'hello', 'damaged'],
  ])('%s is refused, with its type named', (name, contents, what) => {
    expect(typeOf(latin(contents))).toBeUndefined();
    expect(typeProblem(name, latin(contents))).toContain(`it is ${what}`);
  });

  test('is refused for its size, with that size named', () => {
    expect(sizeProblem('a.pdf', MAX_DOCUMENT_BYTES)).toBeUndefined();
    expect(sizeProblem('a.pdf', MAX_DOCUMENT_BYTES + 1)).toContain(
      '25.1 MB, and the vault takes files of up to 25 MB',
    );
    expect(sizeProblem('a.pdf', 0)).toContain('is empty');
  });

  test('is saved under a name that stays in its folder', () => {
    expect(fileNameOf({ name: '../a/b: "c"', type: 'pdf' })).toBe('-a-b- -c-.pdf');
    expect(fileNameOf({ name: '..', type: 'png' })).toBe('Untitled.png');
    expect(fileNameOf({ name: 'وصية Nguyễn 🌹', type: 'jpg' })).toBe('وصية Nguyễn 🌹.jpg');
  });
});
