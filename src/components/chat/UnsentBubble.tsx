import {appendToDraft} from '../../hooks/app/drafts';
import {
  discardUnsent,
  useSendMessage,
  type Outgoing,
} from '../../hooks/chat/useOutbox';
import {setQuoting} from '../../hooks/chat/useQuoting';
import {Problem} from '../forms/Field';
import {Button} from '../ui/Button';
import {Row} from '../ui/Layout';
import {OwnBubble, Words} from './Bubble';
import {QuoteBlock} from './QuoteBlock';

export function UnsentBubble({message}: {message: Outgoing}) {
  const send = useSendMessage();
  const {gameId, clientId, text, quote, failure} = message;

  function takeBack() {
    discardUnsent(clientId);
    appendToDraft(gameId, text);
    setQuoting(gameId, quote);
  }

  return (
    <OwnBubble>
      {quote && <QuoteBlock quote={quote} />}
      <Words text={text || 'Stat card'} aside={failure ? '' : 'Sending'} />
      {failure ? (
        <>
          <Problem text={failure} />
          <Row>
            <Button
              kind="secondary"
              label="Retry"
              onPress={() => send(message)}
            />
            <Button
              kind="secondary"
              label={text ? 'Edit' : 'Discard'}
              onPress={takeBack}
            />
          </Row>
        </>
      ) : null}
    </OwnBubble>
  );
}
