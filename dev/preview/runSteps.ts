const POLL_INTERVAL_MS = 50;
const STEP_TIMEOUT_MS = 20_000;
const CONTROL_SELECTOR = 'button, [role=radio], [role=checkbox], [role=switch]:not(input)';

function findElement(selector: string, label: string): HTMLElement | undefined {
  const container = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
  return [...container.querySelectorAll<HTMLElement>(selector)].find(
    (element) =>
      element.ariaLabel?.startsWith(label) &&
      element.role !== 'tab' &&
      element.checkVisibility() &&
      !element.closest('[aria-hidden=true]'),
  );
}

async function waitForElement(selector: string, label: string): Promise<HTMLElement> {
  for (let elapsedMs = 0; elapsedMs < STEP_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    const element = findElement(selector, label);
    if (element) return element;
  }
  throw new Error(`no element matches "${selector}" with the label "${label}"`);
}

function fillInput(input: HTMLElement, text: string): void {
  // React ignores an assignment to `input.value`, so the prototype's setter is called.
  Reflect.set(HTMLInputElement.prototype, 'value', text, input);
  input.dispatchEvent(new Event('input', { bubbles: true }));
}

/** Drives the app into a gallery state, then sets `data-ready` on the body. */
export async function runSteps(steps: string[]): Promise<void> {
  for (const step of steps) {
    const [label = '', text] = step.split('=');
    if (text === undefined) (await waitForElement(CONTROL_SELECTOR, label)).click();
    else fillInput(await waitForElement('input', label), text);
  }
  await waitForElement(CONTROL_SELECTOR, '');
  document.body.dataset.ready = 'true';
}
