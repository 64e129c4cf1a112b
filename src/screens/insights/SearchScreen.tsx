import { INSIGHT_QUERY_MAX_LENGTH, INSIGHT_QUERY_MIN_LENGTH } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CityResults } from '@/components/insights/CityResults';
import { InsightResults } from '@/components/insights/InsightResults';
import { SearchSuggestions } from '@/components/insights/SearchSuggestions';
import { TravelerResults } from '@/components/social/TravelerResults';
import { BackButton, Screen, ScreenScrollView, SearchField, UnderlinedTabs } from '@/components/ui';

type ResultTab = 'insights' | 'cities' | 'travelers';

const TABS: { value: ResultTab; label: string }[] = [
  { value: 'insights', label: 'Insights' },
  { value: 'cities', label: 'Cities' },
  { value: 'travelers', label: 'Travelers' },
];

export function SearchScreen(): ReactElement {
  const { top } = useSafeAreaInsets();
  const [text, setText] = useState('');
  const [tab, setTab] = useState<ResultTab>('insights');
  const query = text.trim();
  const hasQuery = query.length >= INSIGHT_QUERY_MIN_LENGTH;
  return (
    <Screen background="surface">
      <View
        className="flex-row items-center gap-1 pb-1 pl-1.5 pr-4"
        style={{ paddingTop: top + 6 }}
      >
        <BackButton />
        <SearchField
          label="Insights, cities, travelers"
          value={text}
          onChangeText={setText}
          maxLength={INSIGHT_QUERY_MAX_LENGTH}
          autoFocus
          className="flex-1"
        />
      </View>
      {hasQuery && <UnderlinedTabs options={TABS} value={tab} onChange={setTab} />}
      <ScreenScrollView key={tab} isPadded={!hasQuery} keyboardDismissMode="on-drag">
        {!hasQuery && <SearchSuggestions onSelect={setText} />}
        {hasQuery && tab === 'insights' && <InsightResults query={query} />}
        {hasQuery && tab === 'cities' && <CityResults query={query} />}
        {hasQuery && tab === 'travelers' && <TravelerResults query={query} />}
      </ScreenScrollView>
    </Screen>
  );
}
