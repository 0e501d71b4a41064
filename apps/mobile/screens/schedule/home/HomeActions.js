import { IconAction } from '@callboard/ui';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useCan } from '../../../context/agency';
import { PersonFilter } from './PersonFilter';

export const HomeActions = memo(function HomeActions({ filterPerson, onFilterChange }) {
  const navigation = useNavigation();
  const can = useCan();
  return (
    <>
      <IconAction
        icon="magnify"
        label="Search events"
        onPress={() => navigation.navigate('EventSearch')}
      />
      {can('view', 'people') && (
        <>
          <IconAction
            icon="account-clock-outline"
            label="Who is free"
            onPress={() => navigation.navigate('WhoIsFree')}
          />
          <PersonFilter person={filterPerson} onChange={onFilterChange} />
        </>
      )}
    </>
  );
});
