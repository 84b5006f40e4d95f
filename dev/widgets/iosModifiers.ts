import type { CSSProperties } from 'react';

import type { RecordedCall } from './iosTree';

/** Whether a view takes all the space that it is offered, on each axis. */
export interface Expansion {
  x: boolean;
  y: boolean;
}

export type Paint = string | { colors: string[] };

/** The union of the options that the layout passes to its modifiers. */
interface Options {
  width?: number;
  height?: number;
  maxWidth?: number;
  maxHeight?: number;
  alignment?: string;
  horizontal?: number;
  vertical?: number;
  bottom?: number;
  x?: number;
  y?: number;
  angle?: number;
  perspective?: number;
  content?: string;
  style?: { lineWidth: number };
  cornerRadius?: number;
}

/** A modifier wraps its view in a box. */
export interface ModifierBox {
  style: CSSProperties;
  expansion: Expansion;
  alignment?: string;
}

const SYSTEM_COLORS: Partial<Record<string, string>> = {
  clear: 'transparent',
  primary: 'light-dark(black, white)',
};

export function toCssPaint(paint: Paint): string {
  if (typeof paint !== 'string') return `linear-gradient(${paint.colors.join()})`;
  return SYSTEM_COLORS[paint] ?? paint;
}

export function findArguments(modifiers: RecordedCall[] | undefined, name: string): unknown[] {
  return modifiers?.findLast((modifier) => modifier.name === name)?.args ?? [];
}

function getShapeRadius(shape?: RecordedCall): number | string | undefined {
  return shape?.name === 'circle' ? '50%' : (shape?.args[0] as Options | undefined)?.cornerRadius;
}

function createFrameBox(options: Options, content: Expansion): ModifierBox {
  const { width, height, maxWidth, maxHeight, alignment } = options;
  return {
    alignment,
    style: { width, height, maxHeight: maxHeight === Infinity ? undefined : maxHeight },
    expansion: {
      x: width === undefined && (maxWidth !== undefined || content.x),
      y: height === undefined && (maxHeight !== undefined || content.y),
    },
  };
}

function getStyle({ name, args }: RecordedCall, longestSide: number): CSSProperties | null {
  const options = args[0] as Options;
  switch (name) {
    case 'padding': {
      const { horizontal = 0, vertical = 0, bottom = vertical } = options;
      return { padding: `${vertical}px ${horizontal}px ${bottom}px` };
    }
    case 'background':
    case 'containerBackground':
      return {
        background: toCssPaint(args[0] as Paint),
        borderRadius: name === 'background' ? getShapeRadius(args[1] as RecordedCall) : undefined,
      };
    case 'clipped':
    case 'clipShape':
      return { overflow: 'hidden', borderRadius: args[1] as number | undefined };
    case 'offset':
      return { transform: `translate(${options.x ?? 0}px, ${options.y ?? 0}px)` };
    case 'rotation3DEffect': {
      const distance = longestSide / (options.perspective ?? 1);
      return { transform: `perspective(${distance}px) rotateX(${options.angle}deg)` };
    }
    case 'strokeBorder':
      return {
        borderRadius: options.cornerRadius,
        boxShadow: `inset 0 0 0 ${options.style?.lineWidth}px ${options.content}`,
      };
    default:
      return null;
  }
}

/** Returns the boxes of the modifiers that affect layout or drawing, innermost first. */
export function createModifierBoxes(modifiers: RecordedCall[], view: Expansion): ModifierBox[] {
  const boxes: ModifierBox[] = [];
  let longestSide = 0;
  for (const modifier of modifiers) {
    const expansion = boxes.at(-1)?.expansion ?? view;
    if (modifier.name === 'frame') {
      const options = modifier.args[0] as Options;
      longestSide = Math.max(options.width ?? 0, options.height ?? 0);
      boxes.push(createFrameBox(options, expansion));
    }
    const style = getStyle(modifier, longestSide);
    if (style) boxes.push({ style, expansion });
  }
  return boxes;
}
