import { themes } from '@derkenar/app/src/theme/theme';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const darkTheme = themes.dark;

/** The `detail` of the "emulatedisplay" event, which test/harness/screenVariants.ts dispatches. */
interface DisplaySettings {
  fontScale: number;
  /** Whether the dark colour scheme selects the black theme. */
  isBlack: boolean;
}

interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

const FontScaleContext = createContext(1);
let currentFontScale = 1;

function scaleText(props: TextProps, fontScale: number): TextProps {
  if (fontScale === 1 || props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  // Nested text without a fontSize inherits the scaled one.
  if (!fontSize) return props;
  const metrics = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [props.style, metrics] };
}

/** Adds a phone's font scaling to react-native-web, whose `fontScale` is the constant 1. */
export function installFontScaling(): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = function ScaledText(props, ref) {
      return render(scaleText(props, use(FontScaleContext)), ref);
    };
  }
  // Registered before the listeners of useWindowDimensions, which receive the same object.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = currentFontScale;
  });
}

/** Applies the display settings of a phone that a browser cannot emulate. */
export function DisplayEmulator({ children }: { children: ReactNode }): ReactElement {
  const [fontScale, setFontScale] = useState(1);

  useEffect(() => {
    function applySettings(event: Event): void {
      const settings = (event as CustomEvent<DisplaySettings>).detail;
      themes.dark = settings.isBlack ? themes.black : darkTheme;
      currentFontScale = settings.fontScale;
      setFontScale(settings.fontScale);
      window.visualViewport?.dispatchEvent(new Event('resize'));
    }
    window.addEventListener('emulatedisplay', applySettings);
    return () => window.removeEventListener('emulatedisplay', applySettings);
  }, []);

  return <FontScaleContext value={fontScale}>{children}</FontScaleContext>;
}
