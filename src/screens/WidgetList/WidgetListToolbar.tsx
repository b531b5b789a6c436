import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Toolbar } from '../../components/Toolbar';
import { ToolbarButton } from '../../components/ToolbarButton';
import { COLORS, MAX_FONT_SCALES } from '../../constants/theme';
import { useOpenThemes } from '../../hooks/themes/useOpenThemes';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function WidgetListToolbar(): ReactElement {
  const navigation = useAppNavigation();
  const openThemes = useOpenThemes();

  return (
    <Toolbar>
      <Button
        label="New widget"
        icon="plus"
        variant="filled"
        maxFontScale={MAX_FONT_SCALES.toolbar}
        onPress={() => navigation.navigate('TemplatePicker')}
      />
      <View style={styles.divider} />
      <ToolbarButton icon="map-marker-outline" label="Places" onPress={() => navigation.navigate('Locations')} />
      <ToolbarButton icon="palette-outline" label="Themes" onPress={openThemes} />
      <ToolbarButton icon="cog-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  divider: { width: 1, height: 36, marginLeft: 10, marginRight: 4, backgroundColor: COLORS.toolbarBorder },
});
