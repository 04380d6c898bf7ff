import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

/** Emulates the system's font size setting, which react-native-web ignores. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  // This listener is registered before the app's, which receive the same object.
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleFont(props, fontScale), ref);
  }
}

function scaleFont(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}
