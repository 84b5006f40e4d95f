import { type CSSProperties, type ReactNode, useLayoutEffect, useRef } from 'react';

import { Icon, type IconName } from '@/shared/components/Icon';
import { FONT_FAMILY } from '@/shared/theme/typography';

import { findArguments, type Paint, toCssPaint } from './iosModifiers';
import type { IosNode } from './iosTree';

// Nunito and Ionicons stand in for SF Rounded and SF Symbols, which a browser does not have.
const FONTS = { semibold: FONT_FAMILY.regular, bold: FONT_FAMILY.bold, heavy: FONT_FAMILY.black };
const SYMBOLS: Partial<Record<string, IconName>> = {
  'arrowshape.turn.up.left.fill': 'arrow-undo',
  'checkmark.circle.fill': 'checkmark-circle',
};

interface LeafProps {
  node: IosNode;
}

function getPaint({ props }: IosNode): string {
  return toCssPaint(findArguments(props.modifiers, 'foregroundStyle')[0] as Paint);
}

export function IosText({ node }: LeafProps): ReactNode {
  const { modifiers, children } = node.props;
  const [{ size, weight }] = findArguments(modifiers, 'font') as [
    { size: number; weight: keyof typeof FONTS },
  ];
  const [minimumScale] = findArguments(modifiers, 'minimumScaleFactor') as [number];
  const isSingleLine = findArguments(modifiers, 'lineLimit')[0] === 1;
  const ref = useRef<HTMLSpanElement>(null);

  useLayoutEffect(() => {
    const element = ref.current;
    if (!element) return;
    element.style.fontSize = `${size}px`;
    void document.fonts.load(`${size}px ${FONTS[weight]}`).then(() => {
      const scale = Math.max(element.clientWidth / element.scrollWidth, minimumScale);
      if (scale < 1) element.style.fontSize = `${size * scale}px`;
    });
  });

  const style: CSSProperties = {
    color: getPaint(node),
    fontFamily: FONTS[weight],
    lineHeight: 1.2,
    minWidth: 0,
    maxWidth: '100%',
    whiteSpace: isSingleLine ? 'nowrap' : 'normal',
  };
  return (
    <span ref={ref} style={style}>
      {children as string}
    </span>
  );
}

export function IosImage({ node }: LeafProps): ReactNode {
  const { systemName, color, size } = node.props as {
    systemName: string;
    color: string;
    size: number;
  };
  // A symbol is larger than its font size, and an Ionicon is smaller.
  return <Icon name={SYMBOLS[systemName] ?? 'help'} color={toCssPaint(color)} size={size * 1.25} />;
}

export function IosShape({ node }: LeafProps): ReactNode {
  const corners = ['topLeading', 'topTrailing', 'bottomTrailing', 'bottomLeading'];
  const cornerRadii = corners.map((corner) => `${node.props[`${corner}Radius`] ?? 0}px`).join(' ');
  const borderRadius = { Circle: '50%', Ellipse: '50%', Capsule: '99px' }[node.type] ?? cornerRadii;
  return (
    <div style={{ width: '100%', height: '100%', background: getPaint(node), borderRadius }} />
  );
}
