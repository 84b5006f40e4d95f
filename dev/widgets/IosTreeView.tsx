import type { CSSProperties, ReactNode } from 'react';

import type { IosWidgetProps } from '@/native/widgets/ios/iosTimeline';

import { IosImage, IosShape, IosText } from './IosLeafView';
import {
  createModifierBoxes,
  type Expansion,
  findArguments,
  type ModifierBox,
} from './iosModifiers';
import type { IosNode } from './iosTree';

const CONTAINER_TYPES = ['HStack', 'VStack', 'ZStack', 'Button'];

function listChildren({ props }: IosNode): IosNode[] {
  return [props.children]
    .flat(2)
    .filter((child): child is IosNode => Boolean(child) && typeof child === 'object');
}

function getViewExpansion(node: IosNode): Expansion {
  if (node.type === 'Text' || node.type === 'Image') return { x: false, y: false };
  if (node.type === 'Spacer') return { x: false, y: true };
  if (!CONTAINER_TYPES.includes(node.type)) return { x: true, y: true };
  const expansions = listChildren(node).map(getExpansion);
  return { x: expansions.some(({ x }) => x), y: expansions.some(({ y }) => y) };
}

function listBoxes(node: IosNode): ModifierBox[] {
  return createModifierBoxes(node.props.modifiers ?? [], getViewExpansion(node));
}

function getExpansion(node: IosNode): Expansion {
  return listBoxes(node).at(-1)?.expansion ?? getViewExpansion(node);
}

/** One grid cell, in which the children overlap. */
function getCellStyle({ x, y }: Expansion, alignment = 'center'): CSSProperties {
  return {
    display: 'grid',
    gridTemplate: 'minmax(0, 1fr) / minmax(0, 1fr)',
    justifyItems: alignment === 'leading' ? 'start' : 'center',
    alignItems: { top: 'start', bottom: 'end' }[alignment] ?? 'center',
    position: 'relative',
    boxSizing: 'border-box',
    width: x ? '100%' : undefined,
    height: y ? '100%' : undefined,
    maxWidth: x ? undefined : '100%',
  };
}

interface IosTreeViewProps {
  node: IosNode;
  /** Receives the props that a button's handler returns. */
  onPress?: (props: IosWidgetProps) => void;
}

function IosView({ node, onPress }: IosTreeViewProps): ReactNode {
  const { type, props } = node;
  if (type === 'Text') return <IosText node={node} />;
  if (type === 'Image') return <IosImage node={node} />;
  if (type === 'Spacer') return null;
  if (!CONTAINER_TYPES.includes(type)) return <IosShape node={node} />;

  const alignment = props.alignment as string | undefined;
  const cellStyle = getCellStyle(getViewExpansion(node), alignment);
  const children = listChildren(node).map((child, index) => {
    const expansion = getExpansion(child);
    const isFlexible = type === 'HStack' ? expansion.x : expansion.y;
    const isFixed = listBoxes(child).some(({ style }) => style.width !== undefined);
    const style = {
      ...getCellStyle(expansion),
      gridArea: '1 / 1',
      minWidth: 0,
      minHeight: 0,
      flex: isFlexible ? '1 1 0' : `0 ${isFixed ? 0 : 1} auto`,
    };
    return (
      <div key={index} style={isFixed ? { ...style, maxWidth: undefined } : style}>
        <IosTreeView node={child} onPress={onPress} />
      </div>
    );
  });

  if (type === 'ZStack') return <div style={cellStyle}>{children}</div>;
  if (type === 'Button') {
    const [label] = findArguments(props.modifiers, 'accessibilityLabel') as [string];
    const style = { ...cellStyle, padding: 0, border: 0, background: 'none', cursor: 'pointer' };
    return (
      <button
        aria-label={label}
        style={style}
        onClick={() => props.onPress && onPress?.(props.onPress())}
      >
        {children}
      </button>
    );
  }
  const stackStyle: CSSProperties = {
    display: 'flex',
    flexDirection: type === 'HStack' ? 'row' : 'column',
    alignItems: alignment ? 'flex-start' : 'center',
    gap: props.spacing as number,
  };
  return <div style={{ ...cellStyle, ...stackStyle }}>{children}</div>;
}

/** Draws a tree of SwiftUI views with CSS, which approximates SwiftUI's layout rules. */
export function IosTreeView({ node, onPress }: IosTreeViewProps): ReactNode {
  return listBoxes(node).reduce<ReactNode>(
    (content, { style, expansion, alignment }) => {
      const cellStyle = getCellStyle(expansion, alignment);
      const { width = cellStyle.width, height = cellStyle.height } = style;
      const maxWidth = style.width === undefined && style.padding ? '100%' : undefined;
      return <div style={{ ...cellStyle, ...style, width, height, maxWidth }}>{content}</div>;
    },
    <IosView node={node} onPress={onPress} />,
  );
}
