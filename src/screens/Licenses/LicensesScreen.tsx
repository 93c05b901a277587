import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
// Metro inlines named imports, so the file is evaluated when this screen first renders.
import { entries, paragraphs } from '../../../assets/licenses/licenses.json';
import { spacing } from '../../design/tokens';
import type { ScreenProps } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { useOverlays } from '../../ui/overlays';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { LicenseSheet } from './LicenseSheet';

export function LicensesScreen({
  navigation,
}: ScreenProps<'Licenses'>): ReactElement {
  const { openOverlay } = useOverlays();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader title="Licenses" onExit={navigation.goBack} />
      <FlatList
        data={entries}
        keyExtractor={({ name }) => name}
        contentContainerStyle={[
          styles.list,
          { paddingBottom: bottom + spacing.md },
        ]}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <AppText color="secondaryText" style={styles.introduction}>
            Sayback is built with this open-source work. It uses libraries from
            the FFmpeg project under the LGPL.
          </AppText>
        }
        renderItem={({ item: { name, license, paragraphIndexes } }) => (
          <ListRow
            title={name}
            value={license}
            hasChevron
            onPress={() =>
              openOverlay(
                <LicenseSheet
                  name={name}
                  license={license}
                  paragraphs={paragraphIndexes.map(index => paragraphs[index])}
                />,
              )
            }
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.page },
  introduction: { paddingVertical: spacing.sm },
});
