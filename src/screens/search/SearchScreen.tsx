import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { KindChips } from './KindChips';
import { SearchResults } from './SearchResults';
import { IconButton } from '../../components/Buttons';
import { Screen, TopBar } from '../../components/Screen';
import { PRIVATE_INPUT_PROPS } from '../../components/TextField';
import { FloatingStack } from '../../components/progress/FloatingStack';
import type { SearchKind } from '../../lib/tree/search';
import { type UnlockedScreenProps, useAppNavigation } from '../../navigation/routes';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useAppTheme } from '../../theme';

export function SearchScreen({ vault, tree }: UnlockedScreenProps<'Search'>): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useAppTheme();
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<SearchKind | null>(null);
  const deferredQuery = useDeferredValue(query);

  return (
    <Screen>
      <TopBar onBack={() => navigation.goBack()}>
        <TextInput
          {...PRIVATE_INPUT_PROPS}
          role="searchbox"
          accessibilityLabel="Search"
          placeholder={`Search ${vault.record.getRef().name}`}
          placeholderTextColor={colors.onSurfaceVariant}
          autoFocus
          autoCapitalize="none"
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
          style={[
            styles.input,
            { color: colors.onSurface, backgroundColor: colors.surfaceVariant },
          ]}
        />
        <IconButton
          label="Clear search"
          icon="close"
          isDisabled={query === ''}
          onPress={() => setQuery('')}
        />
      </TopBar>
      <KindChips selectedKind={kind} onChange={setKind} />
      <SearchResults vault={vault} tree={tree} query={deferredQuery} kind={kind} />
      <FloatingStack />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.gutter,
    borderRadius: RADIUS.pill,
    fontSize: 16,
  },
});
