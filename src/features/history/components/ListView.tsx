import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LogType } from '@/domain/model';
import { Button } from '@/shared/components/Button';
import { LOG_TYPE_ICONS } from '@/shared/components/Icon';
import { Placeholder } from '@/shared/components/Placeholder';
import { SPACE } from '@/shared/theme/metrics';

import { LogList } from './LogList';
import { OlderLogsStatus } from './OlderLogsStatus';
import { TypeFilter } from './TypeFilter';
import { usePagedLogs } from '../hooks/usePagedLogs';

interface ListViewProps {
  onAdd: () => void;
}

/** Every log, newest first, with a filter by type. */
export function ListView({ onAdd }: ListViewProps): ReactNode {
  const { t } = useTranslation();
  const [type, setType] = useState<LogType | null>(null);
  const { items, status, requestNextPage, resetPages } = usePagedLogs(type);

  function selectType(nextType: LogType | null): void {
    setType(nextType);
    resetPages();
  }

  const placeholder = type ? (
    <Placeholder
      icon={LOG_TYPE_ICONS[type]}
      hue={type}
      title={t(`history.noMatches.${type}`)}
      message={t('history.noMatches.message')}
    >
      <Button title={t('history.noMatches.action')} onPress={() => selectType(null)} />
    </Placeholder>
  ) : (
    <Placeholder
      icon="calendar-clear"
      hue="water"
      title={t('history.empty.title')}
      message={t('history.empty.message')}
    >
      <Button title={t('history.empty.action')} icon="add" onPress={onAdd} />
    </Placeholder>
  );
  const isEmpty = status === 'ready' && items.length === 0;

  return (
    <LogList
      items={items}
      header={(type !== null || !isEmpty) && <TypeFilter value={type} onChange={selectType} />}
      footer={
        <>
          {status !== 'ready' && <OlderLogsStatus status={status} />}
          {isEmpty && <View style={styles.placeholder}>{placeholder}</View>}
        </>
      }
      onEndReached={requestNextPage}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingTop: SPACE.xl },
});
