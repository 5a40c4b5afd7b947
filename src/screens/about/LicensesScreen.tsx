import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import {
  LicenseCard,
  type PackageLicense,
} from '../../components/about/LicenseCard';
import {
  NoResultsView,
  Screen,
  SearchBar,
  TopBar,
} from '../../components/common';
import { DATA_LICENSES } from '../../constants/dataLicenses';
import packageLicenses from '../../constants/licenses.generated.json';
import { createRecordFilter } from '../../domain/search/matcher';
import { useContentStyle } from '../../hooks/useContentStyle';

const LICENSES = [...DATA_LICENSES, ...packageLicenses];

const filterLicenses = createRecordFilter<PackageLicense>(
  ({ name, license }) => `${name} ${license}`,
);

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const [query, setQuery] = useState('');
  const matches = filterLicenses(LICENSES, query);
  return (
    <Screen title={t('settings.licenses')}>
      <TopBar>
        <SearchBar label={t('about.searchLicenses')} onChangeQuery={setQuery} />
      </TopBar>
      {matches.length === 0 ? (
        <NoResultsView query={query} />
      ) : (
        <FlatList
          data={matches}
          keyExtractor={({ name }) => name}
          renderItem={({ item }) => <LicenseCard {...item} />}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
        />
      )}
    </Screen>
  );
}
