import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

/** About 1,450 by 2,050 for A4, which stays sharp when enlarged. */
const PIXELS = 3_000_000;
const A4 = 210 / 297;

async function draw(page: PDFPageProxy): Promise<HTMLCanvasElement> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: Math.sqrt(PIXELS / (width * height)) });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
  });
  canvas.style.cssText = 'display: block; width: 100%';
  const [{ items }] = await Promise.all([page.getTextContent(), page.render({ canvas, viewport }).promise]);
  // Screen readers read what is inside a canvas.
  canvas.textContent = items
    .map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : ''))
    .join('');
  page.cleanup();
  return canvas;
}

/** Drawn only while it is in or near the window, so that a long document takes no more memory than a short one. */
export function PdfPage({ pdf, number }: { pdf: PDFDocumentProxy; number: number }): ReactNode {
  const { colors } = useTheme();
  const sheet = useRef<HTMLDivElement>(null);
  const [near, setNear] = useState(number === 1);
  const [aspectRatio, setAspectRatio] = useState(A4);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    const observer = new IntersectionObserver((entries) => setNear(Boolean(entries.at(-1)?.isIntersecting)), {
      scrollMargin: '800px',
    });
    observer.observe(sheet.current as HTMLDivElement);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    if (!near) return;
    let holder = sheet.current;
    pdf
      .getPage(number)
      .then(draw)
      .then(
        (canvas) => {
          holder?.replaceChildren(canvas);
          setAspectRatio(canvas.width / canvas.height);
        },
        () => setFailed(holder !== null),
      );
    return () => {
      holder?.replaceChildren();
      holder = null;
    };
  }, [pdf, number, near]);

  const label = `Page ${number} of ${pdf.numPages}`;
  return (
    <div role="group" aria-label={label} style={{ display: 'grid', gap: 4 }}>
      <Notice text={failed && 'This page cannot be shown here. You can download the document to read it.'} />
      <div
        ref={sheet}
        style={{ aspectRatio, background: colors.surface, outline: `1px solid ${colors.line}` }}
      />
      <Text variant="small" color="textSoft">
        {label}
      </Text>
    </div>
  );
}
