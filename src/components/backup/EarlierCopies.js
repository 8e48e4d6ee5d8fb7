import { useQuery } from '@tanstack/react-query';
import { useWords } from '../../context/WordsContext';
import { deleteCopy } from '../../services/backup/copyShelf';
import { listEarlierCopies } from '../../services/backup/earlierCopies';
import { inTurn } from '../../services/backup/turns';
import { shelveReplacedData } from '../../services/backup/upkeep';
import { showCopyFacts } from '../../utils/show';
import ActionRow from '../ActionRow';
import Card from '../Card';
import DeleteButton from '../DeleteButton';

const shelvedCopies = () => inTurn(shelveReplacedData).catch(console.warn).then(listEarlierCopies);

function CopyRow({ card, onBringBack, onDeleted }) {
  const { t } = useWords();

  const { summary, reason } = card;
  return (
    <Card>
      <ActionRow
        icon="arrow-undo-outline"
        label={t(`backup.reasons.${reason}`)}
        hint={[summary.shopName, ...showCopyFacts(t, summary)].join('\n')}
        onPress={() => onBringBack(card)}
      />
      {reason !== 'daily' && (
        <DeleteButton
          title={t('backup.deleteCopy')}
          consequence={t('backup.deleteCopyText')}
          onDelete={() => inTurn(() => deleteCopy(card)).then(onDeleted)}
        />
      )}
    </Card>
  );
}

/** The app's own copies, each of which `restore` can bring back. They need no open register. */
export default function EarlierCopies({ restore, whenNone = null }) {
  const { data: cards, refetch } = useQuery({
    queryKey: ['earlierCopies'],
    queryFn: shelvedCopies,
  });
  if (cards?.length === 0) return whenNone;
  return cards?.map((card) => (
    <CopyRow key={card.number} card={card} onBringBack={restore.bringBack} onDeleted={refetch} />
  ));
}
