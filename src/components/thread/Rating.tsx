import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { RATING_SCORES, type Ticket } from '@models/tickets/Ticket';
import { TICKET_LIMITS } from '@models/tickets/TicketLimits';
import { rateTicket } from '@models/tickets/TicketOperations';
import {
  Dialog,
  Divider,
  Icon,
  layout,
  palette,
  sizes,
  Text,
  TextField,
  Touchable,
} from '@ui';
import { useTicketCommand } from '@viewmodels/thread/TicketCommandViewModel';
import { Remark } from './MessageCard';

function Star({ lit, size }: { lit: boolean; size: number }): ReactElement {
  return (
    <Icon
      name={lit ? 'star' : 'star-outline'}
      size={size}
      color={lit ? palette.action : palette.muted}
    />
  );
}

function StarPicker({
  score,
  onChange,
}: {
  score: number;
  onChange(score: number): void;
}): ReactElement {
  const { t } = useTranslation('thread');
  return (
    <View role="radiogroup" aria-label={t('rating.title')} style={styles.stars}>
      {RATING_SCORES.map(count => (
        <Touchable
          key={count}
          role="radio"
          aria-label={t('rating.stars', { count })}
          aria-checked={count === score}
          onPress={() => onChange(count)}
          style={[layout.centered, styles.star]}
        >
          <Star lit={count <= score} size={32} />
        </Touchable>
      ))}
    </View>
  );
}

export function RatingPrompt({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation('thread');
  const [score, setScore] = useState(0);
  const [comment, setComment] = useState('');
  const { run, busy, error } = useTicketCommand(rateTicket, ticket, () =>
    setScore(0),
  );
  return (
    <View>
      <Text centered variant="cardTitle">
        {t('rating.question')}
      </Text>
      <StarPicker score={score} onChange={setScore} />
      <Dialog
        visible={score > 0}
        title={t('rating.question')}
        error={error}
        action={{
          label: t('rating.send'),
          busy,
          onPress: () => run({ score, comment }),
        }}
        onClose={() => setScore(0)}
      >
        <StarPicker score={score} onChange={setScore} />
        <TextField
          multiline
          minLines={3}
          maxLength={TICKET_LIMITS.ratingCommentLength}
          label={t('rating.comment')}
          value={comment}
          onChangeText={setComment}
        />
      </Dialog>
    </View>
  );
}

export function GivenRating({
  ticket: { rating, redactedTexts },
}: {
  ticket: Ticket;
}): ReactElement | null {
  const { t } = useTranslation('thread');
  return (
    rating && (
      <>
        <Divider />
        <View style={[layout.row, layout.apart]}>
          <Text variant="label">{t('rating.title')}</Text>
          <View
            accessible
            role="img"
            aria-label={t('rating.stars', { count: rating.score })}
            style={styles.stars}
          >
            {RATING_SCORES.map(score => (
              <Star key={score} lit={score <= rating.score} size={20} />
            ))}
          </View>
        </View>
        {!!rating.comment && <Text selectable>{rating.comment}</Text>}
        {redactedTexts.includes('ratingComment') && (
          <Remark text={t('thread.redactedText')} />
        )}
      </>
    )
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'center' },
  star: { width: sizes.field, height: sizes.target },
});
