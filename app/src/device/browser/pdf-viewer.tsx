import type * as PdfJs from 'pdfjs-dist';
import { useEffect, useEffectEvent, useState, type ComponentType, type ReactNode } from 'react';
import { Loading } from '../../ui/progress';
import type { ViewerProps } from '../abilities/vault';
import { Zoomable } from '../zoomable';
import { PdfPage } from './pdf-page';

/** The build copies pdf.js here. Its worker, decoders and fonts have to be files. */
const FOLDER = '/vendor/pdfjs/';
const RESOURCES = {
  cMapUrl: `${FOLDER}cmaps/`,
  iccUrl: `${FOLDER}iccs/`,
  standardFontDataUrl: `${FOLDER}standard_fonts/`,
  wasmUrl: `${FOLDER}wasm/`,
};

let worker: PdfJs.PDFWorker | undefined;

/** Starts the worker too, so that it is ready by the time that the document has arrived. */
export async function loadPdfViewer(): Promise<ComponentType<ViewerProps>> {
  const pdfJs: typeof PdfJs = await import(/* @metro-ignore */ `${FOLDER}pdf.min.mjs`);
  pdfJs.GlobalWorkerOptions.workerSrc = `${FOLDER}pdf.worker.min.mjs`;
  worker ??= new pdfJs.PDFWorker();
  return (props) => <PdfViewer {...props} pdfJs={pdfJs} />;
}

/** Pages are only ever drawn, so a document's scripts, forms and links do nothing. */
function PdfViewer({ pdfJs, bytes, onError }: ViewerProps & { pdfJs: typeof PdfJs }): ReactNode {
  const [pdf, setPdf] = useState<PdfJs.PDFDocumentProxy>();
  const onFailure = useEffectEvent(onError);

  useEffect(() => {
    // The worker takes the bytes that it is given, and the screen still needs them for Download.
    const task = pdfJs.getDocument({ data: bytes.slice(), worker, ...RESOURCES });
    task.promise.then(setPdf, () => task.destroyed || onFailure());
    return () => void task.destroy();
  }, [pdfJs, bytes]);

  return (
    <Zoomable>
      {pdf ? (
        Array.from({ length: pdf.numPages }, (_, index) => (
          <PdfPage key={index} pdf={pdf} number={index + 1} />
        ))
      ) : (
        <Loading />
      )}
    </Zoomable>
  );
}
