import type * as Views from '@expo/ui/swift-ui';
import type * as Modifiers from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetTap } from '@/domain/widgetTaps';

import type { IosWidgetProps, ReminderUpdate } from './iosTimeline';
import type { IosWidgetTheme } from './iosWidgetThemes';

// Babel replaces the function below with its source text, which the widget extension evaluates
// without the app. So it is one function, and it cannot use an import, a module constant, a
// backslash, or syntax that needs a Babel helper (spread, array destructuring, for-of). The
// extension's runtime supplies these globals.
declare const { Button, Capsule, Circle, Ellipse, HStack, Image, Rectangle }: typeof Views;
declare const { Spacer, Text, UnevenRoundedRectangle, VStack, ZStack }: typeof Views;
declare const { accessibilityElement, accessibilityHidden, accessibilityLabel }: typeof Modifiers;
declare const { background, buttonStyle, clipped, clipShape }: typeof Modifiers;
declare const { containerBackground, font, foregroundStyle, frame, lineLimit }: typeof Modifiers;
declare const { minimumScaleFactor, offset, padding, rotation3DEffect }: typeof Modifiers;
declare const { shapes, strokeBorder, widgetURL }: typeof Modifiers;

type Drink = Omit<WidgetTap, 'action'> & { source: string };
type Weight = 'semibold' | 'bold' | 'heavy';

export function renderIosWidget(
  props: IosWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const { themes, strings, data } = props;
  const taps = props.taps ?? [];
  const isDark = environment.colorScheme === 'dark';
  const isMedium = environment.widgetFamily === 'systemMedium';
  const isTinted = (environment.widgetRenderingMode ?? 'fullColor') !== 'fullColor';
  const fullSizeFrame = frame({ maxWidth: Infinity, maxHeight: Infinity });

  // The props are empty for the placeholder and when the store is unreadable.
  const gray = { accent: '#8E8E93', glass: '#8E8E931A', outline: '#8E8E938C' };
  const plainTheme = {
    surface: isDark ? 'black' : 'white',
    foreground: 'primary',
    inProgress: gray,
  };
  const theme =
    themes?.[isTinted ? 'tinted' : isDark ? 'dark' : 'light'] ?? (plainTheme as IosWidgetTheme);

  function renderCard(content: ReactElement): ReactElement {
    // iOS 16 has neither container backgrounds nor content margins.
    const legacyBackground = environment.widgetContentMargins ? [] : [background(theme.surface)];
    const modifiers = [
      padding({ horizontal: isMedium ? 16 : 12, vertical: isMedium ? 6 : 12 }),
      fullSizeFrame,
    ].concat(
      legacyBackground,
      containerBackground(theme.surface, 'widget'),
      props.url ? [widgetURL(props.url)] : [],
    );
    return <ZStack modifiers={modifiers}>{content}</ZStack>;
  }

  // The library applies a text's modifiers twice, so a text gets only idempotent ones.
  function renderText(
    text: string,
    size: number,
    weight: Weight,
    color: string,
    lineCount = 1,
  ): ReactElement {
    const style = [font({ size, weight, design: 'rounded' }), foregroundStyle(color)];
    return (
      <Text modifiers={style.concat(lineLimit(lineCount), minimumScaleFactor(0.6))}>{text}</Text>
    );
  }

  /** There are no paths, so the tumbler is drawn upright and tapered by a perspective tilt. */
  function renderVessel(level: number, height: number): ReactElement {
    const colors = level >= 1 ? theme.goalMet : theme.inProgress;
    const unit = height / 100;
    const width = 56 * unit;
    const innerWidth = 50 * unit;
    // The tilt enlarges the top by this ratio, which would lower the surface without correction.
    const taper = 1.22;
    const toDepth = (ratio: number): number =>
      (89 * unit * ratio * taper) / (1 + ratio * (taper - 1));
    const depth = Math.max(Math.round(toDepth(Math.min(level, 1))), 2);
    const waveHeight = Math.round(3 * unit);
    const gradient = {
      type: 'linearGradient' as const,
      colors: [colors.liquidTop, colors.liquidBottom],
      startPoint: { x: 0, y: 0 },
      endPoint: { x: 0, y: 1 },
    };
    const createShapeModifiers = (
      color: string,
      size: [number, number],
      x: number,
      y: number,
    ): Views.CommonViewModifierProps['modifiers'] => [
      foregroundStyle(color),
      frame({ width: size[0] * unit, height: size[1] * unit }),
      offset({ x: x * unit, y: y * unit }),
    ];
    // A border has one radius, so the rim and the base are the halves of two borders.
    const renderOutline = (radius: number, alignment: 'top' | 'bottom'): ReactElement => (
      <Rectangle
        modifiers={[
          foregroundStyle('clear'),
          frame({ width, height }),
          strokeBorder({
            content: colors.outline,
            style: { lineWidth: 1.2 },
            shape: 'roundedRectangle',
            cornerRadius: radius * unit,
          }),
          frame({ width, height: height / 2, alignment }),
          clipped(),
        ]}
      />
    );
    const liquid = (
      <VStack
        spacing={0}
        modifiers={[
          frame({ width: innerWidth, height: height + 10 * unit, alignment: 'bottom' }),
          clipShape('roundedRectangle', 11 * unit),
          frame({ width, height: 97 * unit, alignment: 'bottom' }),
          offset({ y: -3 * unit }),
        ]}
      >
        <ZStack
          alignment="top"
          modifiers={[
            frame({ width: innerWidth, height: waveHeight, alignment: 'top' }),
            clipped(),
          ]}
        >
          <Ellipse modifiers={createShapeModifiers(colors.backWave, [50, 16], -13, 0)} />
          <Ellipse modifiers={createShapeModifiers(colors.liquidTop, [56, 22], 14, 0.5)} />
        </ZStack>
        <Rectangle modifiers={[foregroundStyle(gradient), frame({ height: depth })]} />
      </VStack>
    );

    return (
      <ZStack modifiers={[frame({ width: 61 * unit, height }), accessibilityHidden()]}>
        <ZStack
          alignment="bottom"
          modifiers={[
            frame({ width, height }),
            rotation3DEffect({ angle: -12, axis: { x: 1 }, perspective: 0.95 }),
            offset({ y: 5 * unit }),
          ]}
        >
          <UnevenRoundedRectangle
            topLeadingRadius={6 * unit}
            topTrailingRadius={6 * unit}
            bottomLeadingRadius={14 * unit}
            bottomTrailingRadius={14 * unit}
            modifiers={[foregroundStyle(colors.glass)]}
          />
          <VStack spacing={0}>
            {renderOutline(6, 'top')}
            {renderOutline(14, 'bottom')}
          </VStack>
          {level > 0 && liquid}
          {level > 0.2 && <Circle modifiers={createShapeModifiers('#FFFFFF59', [4, 4], 10, -13)} />}
          {level > 0.35 && (
            <Circle modifiers={createShapeModifiers('#FFFFFF59', [2.4, 2.4], -4, -28)} />
          )}
          <Capsule modifiers={createShapeModifiers('#FFFFFF4D', [2.6, 66], -19, -22)} />
          {[0.25, 0.5, 0.75].map((ratio) => (
            <Capsule
              key={ratio}
              modifiers={createShapeModifiers(
                colors.accent + '73',
                [4, 1],
                20,
                -3 - toDepth(ratio) / unit,
              )}
            />
          ))}
        </ZStack>
        {level >= 1 && <Image systemName="checkmark.circle.fill" size={24 * unit} color="white" />}
      </ZStack>
    );
  }

  if (!data || !strings) {
    return renderCard(
      <HStack spacing={isMedium ? 16 : 10}>
        {renderVessel(0, isMedium ? 120 : 72)}
        {strings
          ? renderText(strings.setUp, isMedium ? 17 : 15, 'bold', theme.foreground, 3)
          : renderText('0', 32, 'heavy', theme.foreground)}
      </HStack>,
    );
  }

  const { goalMl, mlPerUnit, languageTag } = data;
  const fillTemplate = (template: string, values: Record<string, string>): string =>
    template.replace(/[{][{](.+?)[}][}]/g, (_, name: string) => values[name] ?? '');
  const toTenths = (amountMl: number): number => Math.round((amountMl / mlPerUnit) * 10);
  const formatNumber = (value: number): string => value.toLocaleString(languageTag);
  const formatAmount = (value: number): string => formatNumber(value) + ' ' + data.unit;
  const formatVolume = (amountMl: number): string => formatAmount(toTenths(amountMl) / 10);
  const sumMl = (drinks: Drink[]): number => drinks.reduce((sum, drink) => sum + drink.amountMl, 0);
  const isSameDay = (left: number, right: number): boolean =>
    new Date(left).toDateString() === new Date(right).toDateString();

  /** Lists the drinks of the local day of `timeMs`, oldest first, once `allTaps` are applied. */
  const listDrinks = (allTaps: WidgetTap[], timeMs: number): Drink[] => {
    const undoneIds = allTaps.filter((tap) => tap.action === 'undo').map((tap) => tap.id);
    const tappedDrinks: Drink[] = allTaps
      .filter((tap) => !data.importedLogIds.includes(tap.id))
      .map((tap) => Object.assign({ source: 'widget' }, tap));
    return (data.drinks as Drink[])
      .concat(tappedDrinks)
      .filter(
        (drink) => !undoneIds.includes(drink.id) && isSameDay(Date.parse(drink.loggedAt), timeMs),
      )
      .sort((left, right) => Date.parse(left.loggedAt) - Date.parse(right.loggedAt));
  };

  /** Returns the props to merge into the displayed entry. */
  const recordTap = (action: WidgetTap['action'], drink: Omit<Drink, 'source'>): IosWidgetProps => {
    const nowMs = Date.now();
    const nextTaps = taps.concat({
      action,
      id: drink.id,
      amountMl: drink.amountMl,
      loggedAt: drink.loggedAt,
    });
    const nextTotalMl = sumMl(listDrinks(nextTaps, nowMs));
    const reminderUpdates = data.paceChecks
      .filter((check) => isSameDay(check.fireAtMs, nowMs))
      .map(({ id, fireAtMs, expectedMl }): ReminderUpdate => {
        const deficitMl = expectedMl - nextTotalMl;
        if (fireAtMs <= nowMs || deficitMl < data.deficitThresholdMl) return { id };
        const deficit = formatAmount(Math.round(deficitMl / mlPerUnit));
        return { id, fireAtMs, body: fillTemplate(data.reminderTemplate, { deficit }) };
      });
    return { taps: nextTaps, reminderUpdates };
  };

  // WidgetKit draws later entries in advance, and keeps the last one when the timeline runs out.
  const drinks = listDrinks(taps, Math.max(environment.date.getTime(), Date.now()));
  const lastDrink = drinks[drinks.length - 1];
  const level = sumMl(drinks) / goalMl;
  const values = {
    total: formatNumber(drinks.reduce((sum, drink) => sum + toTenths(drink.amountMl), 0) / 10),
    goal: formatVolume(goalMl),
    percent: formatNumber(Math.min(Math.round(level * 100), level < 1 ? 99 : Infinity)),
  };
  const goal = fillTemplate(strings.goal, values);
  const percent = fillTemplate(strings.percent, values);
  const labelModifiers = [
    frame({ maxWidth: Infinity, alignment: 'leading' }),
    accessibilityElement('ignore'),
    accessibilityLabel(
      fillTemplate(level >= 1 ? strings.goalMetLabel : strings.progressLabel, values),
    ),
  ];

  const addButtons = (
    <HStack spacing={8}>
      {data.buttonAmountsMl.map((amountMl, index) => (
        <Button
          key={index}
          target={'add-' + index}
          modifiers={[
            buttonStyle('plain'),
            accessibilityLabel(fillTemplate(strings.addLabel, { amount: formatVolume(amountMl) })),
          ]}
          onPress={() => {
            const id = 'widget-' + Date.now().toString(36) + Math.random().toString(36).slice(1);
            return recordTap('add', { id, amountMl, loggedAt: new Date(Date.now()).toISOString() });
          }}
        >
          <ZStack
            modifiers={[
              padding({ horizontal: 4 }),
              fullSizeFrame,
              frame({ height: 44 }),
              background(theme.buttonFill, shapes.roundedRectangle({ cornerRadius: 16 })),
            ]}
          >
            {renderText(
              fillTemplate(strings.add, {
                amount: isMedium ? formatVolume(amountMl) : formatNumber(toTenths(amountMl) / 10),
              }),
              15,
              'heavy',
              theme.buttonText,
            )}
          </ZStack>
        </Button>
      ))}
    </HStack>
  );

  if (!isMedium) {
    return renderCard(
      <VStack spacing={0}>
        <HStack spacing={9} modifiers={[fullSizeFrame, padding({ bottom: 2 })]}>
          {renderVessel(level, 76)}
          <VStack alignment="leading" spacing={3} modifiers={labelModifiers}>
            {renderText(values.total, 26, 'heavy', theme.foreground)}
            {renderText(goal, 12, 'semibold', theme.secondary)}
            {renderText(
              percent,
              13,
              'heavy',
              (level >= 1 ? theme.goalMet : theme.inProgress).accent,
            )}
          </VStack>
        </HStack>
        {addButtons}
      </VStack>,
    );
  }

  const time =
    lastDrink && new Date(lastDrink.loggedAt).toLocaleTimeString(languageTag, data.timeFormat);
  return renderCard(
    <HStack spacing={16}>
      {renderVessel(level, 126)}
      <VStack spacing={0} modifiers={[frame({ maxHeight: 128 })]}>
        <HStack alignment="top" spacing={4}>
          <VStack alignment="leading" spacing={3} modifiers={labelModifiers}>
            {renderText(values.total, 32, 'heavy', theme.foreground)}
            {renderText(
              fillTemplate(strings.pair, { first: goal, second: percent }),
              13,
              'semibold',
              theme.secondary,
            )}
            {renderText(
              time ? fillTemplate(strings.lastDrink, { time }) : strings.noDrinks,
              13,
              'semibold',
              theme.secondary,
            )}
          </VStack>
          {lastDrink?.source === 'widget' && (
            // The target names the log, so a second tap on the same picture undoes nothing more.
            <Button
              target={'undo-' + lastDrink.id}
              modifiers={[
                buttonStyle('plain'),
                accessibilityLabel(
                  fillTemplate(strings.undoLabel, { amount: formatVolume(lastDrink.amountMl) }),
                ),
              ]}
              onPress={() => recordTap('undo', lastDrink)}
            >
              <ZStack
                modifiers={[
                  frame({ width: 44, height: 44 }),
                  background(theme.undoFill, shapes.circle()),
                ]}
              >
                <Image
                  systemName="arrowshape.turn.up.left.fill"
                  size={15}
                  color={theme.foreground}
                />
              </ZStack>
            </Button>
          )}
        </HStack>
        <Spacer minLength={0} />
        {addButtons}
      </VStack>
    </HStack>,
  );
}
