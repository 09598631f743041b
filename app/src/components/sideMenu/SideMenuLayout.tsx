import { useFocusEffect } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Platform, View } from 'react-native';
import ReanimatedDrawerLayout, {
  DrawerState,
  type DrawerLayoutMethods,
} from 'react-native-gesture-handler/ReanimatedDrawerLayout';
import { SideMenuContext } from '../../context/SideMenuContext';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/ui/createStyles';
import { SideMenu } from './SideMenu';

const WIDTH_FRACTION = 0.75;
const MAX_WIDTH = 360;

/** Puts the side menu over `children`. A closed menu is unmounted, so nothing in it takes focus. */
export function SideMenuLayout({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const drawerRef = useRef<DrawerLayoutMethods>(null);
  const [containerWidth, setContainerWidth] = useState<number>();
  const [isVisible, setIsVisible] = useState(false);

  const controls = useMemo(
    () => ({
      openSideMenu: () => drawerRef.current?.openDrawer(),
      closeSideMenu: () => drawerRef.current?.closeDrawer(),
    }),
    [],
  );

  const handleDrawerStateChange = useCallback((state: DrawerState, willShow: boolean) => {
    // The menu stays mounted while it slides out.
    if (state === DrawerState.SETTLING && !willShow) return;
    setIsVisible(willShow || state === DrawerState.DRAGGING);
  }, []);

  // Closes when another screen opens: from one of the menu's items, a link or a notification.
  useFocusEffect(useCallback(() => controls.closeSideMenu, [controls]));

  useEffect(() => {
    if (!isVisible || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      controls.closeSideMenu();
      return true;
    });
    return () => subscription.remove();
  }, [controls, isVisible]);

  useEffect(() => {
    if (!isVisible || Platform.OS !== 'web') return undefined;
    // A dialog over the menu stops this event at the document, so it alone closes.
    function handleKeyUp({ key }: KeyboardEvent): void {
      if (key === 'Escape') controls.closeSideMenu();
    }
    window.addEventListener('keyup', handleKeyUp);
    return () => window.removeEventListener('keyup', handleKeyUp);
  }, [controls, isVisible]);

  return (
    <SideMenuContext value={controls}>
      <View
        style={styles.container}
        onLayout={({ nativeEvent: { layout } }) => {
          // A covered screen can report a width of 0.
          if (layout.width > 0) setContainerWidth(layout.width);
        }}
      >
        <ReanimatedDrawerLayout
          ref={drawerRef}
          drawerWidth={containerWidth && Math.min(containerWidth * WIDTH_FRACTION, MAX_WIDTH)}
          drawerBackgroundColor={colors.elevatedSurface}
          overlayColor={colors.overlay}
          onDrawerStateChanged={handleDrawerStateChange}
          renderNavigationView={() => isVisible && <SideMenu />}
        >
          <View aria-hidden={isVisible} style={styles.container}>
            {children}
          </View>
        </ReanimatedDrawerLayout>
      </View>
    </SideMenuContext>
  );
}

const useStyles = createStyles(() => ({ container: { flex: 1 } }));
