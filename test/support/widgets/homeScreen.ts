export type WidgetSize = 'small' | 'medium';

interface WidgetView {
  /** Every text, in reading order. The total is the first. */
  texts: string[];
  /** The screen reader labels of everything but the buttons. */
  labels: string[];
  buttonLabels: string[];
  /** The link that a tap outside the buttons opens. */
  url?: string;
}

/** A small and a medium widget of one platform, on the shipped code. */
export interface HomeScreen {
  view(size?: WidgetSize): WidgetView;
  /** Presses the button whose label matches, such as "Add 250 ml of water" or /^Undo/. */
  press(label: string | RegExp, size?: WidgetSize): Promise<void>;
  /** Does what the system does unprompted within 30 minutes. */
  refresh(): Promise<void>;
}

export function listNodes(node, getChildren) {
  return [node, ...getChildren(node).flatMap((child) => listNodes(child, getChildren))];
}

export function findButton<Button>(
  buttons: Button[],
  getLabel: (button: Button) => string,
  label: string | RegExp,
) {
  const button = buttons.find((candidate) => getLabel(candidate).match(label));
  if (!button)
    throw new Error(`no button matches ${label} among ${buttons.map(getLabel).join('; ')}`);
  return button;
}
