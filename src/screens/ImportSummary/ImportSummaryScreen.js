import { CertificateRow } from '../../components/certificates/CertificateRow.js';
import { ImportRow } from '../../components/import/ImportRow.js';
import { Button } from '../../components/ui/Button.js';
import { CardSegment, ListTitle } from '../../components/ui/Card.js';
import { Screen } from '../../components/ui/Screen.js';
import { ScreenList } from '../../components/ui/ScreenList.js';
import { usePurchaseRestore } from '../../hooks/actions/usePurchaseRestore.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { SummaryHeader } from './SummaryHeader.js';
import { useImportSummary } from './useImportSummary.js';

export function ImportSummaryScreen({ navigation, route }) {
  const { rows, isRestore, hasSettings } = route.params;
  const { summary, importableCount, importRemaining, isImporting } =
    useImportSummary(rows);
  const { isOnline } = useSyncStatus();
  const { isRestoring, startRestore } = usePurchaseRestore();
  const overLimitCount = summary.overLimitCount - importableCount;

  function renderItem({ item: { type, value, isFirst, isLast } }) {
    if (type === 'title') {
      return <ListTitle>{value}</ListTitle>;
    }
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        {type === 'certificate' ? (
          <CertificateRow
            certificateView={value}
            onPress={() =>
              navigation.navigate('Details', { certificateId: value.id })
            }
          />
        ) : (
          <ImportRow row={value} overLimitCount={overLimitCount} />
        )}
      </CardSegment>
    );
  }

  const footer = (
    <>
      {isRestore && overLimitCount > 0 && (
        <Button
          label="Restore purchases"
          variant="secondary"
          isLoading={isRestoring}
          disabled={!isOnline}
          onPress={startRestore}
        />
      )}
      {importableCount > 0 && (
        <Button
          label={`Import ${importableCount} more`}
          isLoading={isImporting}
          disabled={!isOnline}
          onPress={importRemaining}
        />
      )}
      <Button
        label="Done"
        variant={importableCount > 0 ? 'secondary' : 'primary'}
        onPress={() => navigation.popTo('Tabs', { screen: 'Certificates' })}
      />
    </>
  );

  return (
    <Screen isScrollable={false} footer={footer}>
      <ScreenList
        data={summary.items}
        renderItem={renderItem}
        ListHeaderComponent={
          <SummaryHeader
            summary={summary}
            isRestore={isRestore}
            hasSettings={hasSettings}
          />
        }
      />
    </Screen>
  );
}
