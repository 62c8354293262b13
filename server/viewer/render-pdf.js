import { getDocument, GlobalWorkerOptions, TextLayer } from '../pdfjs/pdf.min.mjs';

// A WebView discards canvases beyond a memory budget.
const MAX_CANVAS_PIXELS = 8_000_000;
const RANGE_CHUNK_BYTES = 512 * 1024;
const ZOOM_DEBOUNCE_MS = 200;

const resolveUrl = (path) => new URL(path, import.meta.url).href;

GlobalWorkerOptions.workerSrc = resolveUrl('../pdfjs/pdf.worker.min.mjs');

function createFailureLayers() {
  return [Object.assign(document.createElement('p'), { textContent: "Couldn't load this page" })];
}

/** One page, which holds a canvas only while it is near the viewport. */
class PageView {
  element = document.createElement('section');
  isVisible = false;
  #renderCount = 0;

  constructor(pdf, pageNumber, estimatedSize) {
    this.pdf = pdf;
    this.pageNumber = pageNumber;
    this.element.className = 'page';
    this.element.setAttribute('aria-label', `Page ${pageNumber}`);
    this.element.style.aspectRatio = estimatedSize.width / estimatedSize.height;
  }

  async #createLayers() {
    const page = await this.pdf.getPage(this.pageNumber);
    const { width, height } = page.getViewport({ scale: 1 });
    const layoutScale = this.element.clientWidth / width;
    this.element.style.aspectRatio = width / height;
    this.element.style.setProperty('--total-scale-factor', layoutScale);

    const maxScale = Math.sqrt(MAX_CANVAS_PIXELS / (width * height));
    const viewport = page.getViewport({
      scale: Math.min(layoutScale * devicePixelRatio * visualViewport.scale, maxScale),
    });
    const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
    await page.render({ canvas, viewport }).promise;

    const container = Object.assign(document.createElement('div'), { className: 'text-layer' });
    const textViewport = page.getViewport({ scale: layoutScale });
    await new TextLayer({ container, viewport: textViewport, textContentSource: page.streamTextContent() }).render();
    page.cleanup();
    return [canvas, container];
  }

  /** Draws the page for the current zoom, or releases it if it is not visible. */
  async updateLayers() {
    const renderNumber = ++this.#renderCount;
    const layers = this.isVisible ? await this.#createLayers().catch(createFailureLayers) : [];
    if (renderNumber === this.#renderCount) this.element.replaceChildren(...layers);
  }
}

/** Calls `listener` when a page enters or leaves the viewport, extended by `rootMargin`. */
function observePages(pageViews, rootMargin, listener) {
  const viewsByElement = new Map(pageViews.map((view) => [view.element, view]));
  const observer = new IntersectionObserver(
    (entries) => entries.forEach((entry) => listener(viewsByElement.get(entry.target), entry.isIntersecting)),
    { root: document, rootMargin },
  );
  for (const view of pageViews) observer.observe(view.element);
}

function redrawAfterZoom(pageViews) {
  let timeoutId;
  visualViewport.addEventListener('resize', () => {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => pageViews.forEach((view) => view.updateLayers()), ZOOM_DEBOUNCE_MS);
  });
}

function showPageIndicator(pageViews) {
  const indicator = document.getElementById('page-indicator');
  observePages(pageViews, '-30% 0px -69%', (view, isIntersecting) => {
    if (!isIntersecting) return;
    indicator.textContent = `${view.pageNumber} of ${pageViews.length}`;
    indicator.hidden = false;
  });
}

/** Shows a PDF, fetching and drawing its pages as they scroll in. Resolves with an empty note. */
export async function renderDocument(container, url, httpHeaders) {
  const pdf = await getDocument({
    url,
    httpHeaders,
    isEvalSupported: false,
    disableAutoFetch: true,
    disableStream: true,
    rangeChunkSize: RANGE_CHUNK_BYTES,
    cMapUrl: resolveUrl('../cmaps/'),
    iccUrl: resolveUrl('../iccs/'),
    standardFontDataUrl: resolveUrl('../fonts/'),
    wasmUrl: resolveUrl('../wasm/'),
  }).promise;

  const firstPageSize = (await pdf.getPage(1)).getViewport({ scale: 1 });
  const pageViews = Array.from({ length: pdf.numPages }, (_, index) => new PageView(pdf, index + 1, firstPageSize));
  for (const view of pageViews) container.append(view.element);
  observePages(pageViews, '100% 0px', (view, isIntersecting) => {
    view.isVisible = isIntersecting;
    view.updateLayers();
  });
  redrawAfterZoom(pageViews);
  if (pageViews.length > 1) showPageIndicator(pageViews);
  return '';
}
