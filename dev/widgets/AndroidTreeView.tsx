import { type CSSProperties, isValidElement, type ReactElement, type ReactNode } from 'react';
import {
  type ClickActionProps,
  FlexWidget,
  type FlexWidgetProps,
  SvgWidget,
  type SvgWidgetProps,
  TextWidget,
  type TextWidgetProps,
} from 'react-native-android-widget';

interface AndroidTreeViewProps {
  element: ReactElement;
  onClick?: (click: ClickActionProps) => void;
}

function toCssSize(size: number | string | undefined): number | string | undefined {
  return size === 'match_parent' ? '100%' : size;
}

function AndroidFlexView({ element, onClick }: AndroidTreeViewProps): ReactNode {
  const props = element.props as FlexWidgetProps;
  const { flexGap, width, height, ...style } = props.style ?? {};
  const cssStyle = {
    display: 'flex',
    flex: 'none',
    flexDirection: 'column',
    alignItems: 'flex-start',
    gap: flexGap,
    width: toCssSize(width),
    height: toCssSize(height),
    padding: 0,
    border: 0,
    ...style,
  } as CSSProperties;
  const children = [props.children as unknown]
    .flat(2)
    .filter(isValidElement)
    .map((child, index) => <AndroidTreeView key={index} element={child} onClick={onClick} />);

  if (!props.clickAction || props.clickAction === 'OPEN_URI')
    return <div style={cssStyle}>{children}</div>;
  return (
    <button
      aria-label={props.accessibilityLabel}
      style={{ ...cssStyle, cursor: 'pointer' }}
      onClick={() => onClick?.(props)}
    >
      {children}
    </button>
  );
}

/** Draws the element tree that the app hands to react-native-android-widget. */
export function AndroidTreeView({ element, onClick }: AndroidTreeViewProps): ReactNode {
  if (element.type === FlexWidget) return <AndroidFlexView element={element} onClick={onClick} />;
  if (element.type === TextWidget) {
    const { text, style, maxLines } = element.props as TextWidgetProps;
    return (
      <span style={{ ...(style as CSSProperties), whiteSpace: maxLines ? 'nowrap' : 'normal' }}>
        {text}
      </span>
    );
  }
  if (element.type === SvgWidget) {
    const { svg, style } = element.props as SvgWidgetProps;
    return (
      <img
        alt=""
        src={`data:image/svg+xml,${encodeURIComponent(svg)}`}
        style={style as CSSProperties}
      />
    );
  }
  const component = element.type as (props: unknown) => ReactElement;
  return <AndroidTreeView element={component(element.props)} onClick={onClick} />;
}
