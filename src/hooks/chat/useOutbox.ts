import {useCallback, useEffect, useMemo} from 'react';
import {z} from 'zod';
import type {Message, Quote} from '../../../domain/chat/models';
import {ownedId} from '../../../domain/ids';
import {cardRequest} from '../../../domain/stats/cards';
import {deviceStore} from '../../services/data/deviceStore';
import {failureOf} from '../../services/data/failure';
import {useUid} from '../account/useViewer';
import {mustBeOnline} from '../app/toast';
import {useCallServer} from '../app/useServices';

const outgoingShape = z.object({
  gameId: z.string(),
  clientId: z.string(),
  text: z.string(),
  quote: z.custom<Quote | null>(),
  card: cardRequest.nullable(),
  failure: z.string().nullable(),
  accepted: z.boolean(),
});

export type Outgoing = z.infer<typeof outgoingShape>;

const useUnsent = deviceStore(
  'unsentMessages',
  z.object({
    // After a relaunch nothing is in flight any more.
    messages: z
      .array(outgoingShape)
      .overwrite(all =>
        all
          .filter(one => !one.accepted)
          .map(one => ({...one, failure: one.failure ?? 'Not sent.'})),
      )
      .catch([]),
  }),
);

function change(edit: (messages: Outgoing[]) => Outgoing[]) {
  useUnsent.setState(({messages}) => ({messages: edit(messages)}));
}

export const discardUnsent = (clientId: string) =>
  change(all => all.filter(one => one.clientId !== clientId));

// One at a time, so that her messages land in the order she wrote them.
let inTurn = Promise.resolve();

/** Shows a message at once and sends it. Sending the same client id again is a retry. */
export function useSendMessage() {
  const call = useCallServer();
  return useCallback(
    (message: Omit<Outgoing, 'failure' | 'accepted'>) => {
      const {gameId, clientId, text, card, quote} = message;
      const settle = (outcome: Partial<Outgoing>) =>
        change(all =>
          all.map(one =>
            one.clientId === clientId ? {...one, ...outcome} : one,
          ),
        );
      change(all => [
        ...all.filter(one => one.clientId !== clientId),
        {...message, failure: null, accepted: false},
      ]);
      inTurn = inTurn
        .then(mustBeOnline)
        .then(() =>
          call('chat', 'send', {
            gameId,
            clientId,
            text,
            card,
            quoteId: quote?.id ?? null,
          }),
        )
        .then(
          () => settle({accepted: true}),
          error => settle({failure: failureOf(error).reason}),
        );
    },
    [call],
  );
}

/** Her messages that the room has not echoed yet. */
export function useUnsentIn(
  gameId: string,
  delivered: readonly Message[] = [],
) {
  const uid = useUid() ?? '';
  const all = useUnsent(unsent => unsent.messages);
  const [waiting, echoed] = useMemo(() => {
    const here = all
      .filter(one => one.gameId === gameId)
      .map(one => ({...one, id: ownedId(uid, one.clientId)}));
    const arrived = here.filter(({id}) =>
      delivered.some(message => message.id === id),
    );
    return [here.filter(one => !arrived.includes(one)), arrived];
  }, [all, delivered, gameId, uid]);

  useEffect(() => echoed.forEach(one => discardUnsent(one.clientId)), [echoed]);
  // One accepted after she left may be too far back by now for the room to echo.
  useEffect(
    () => change(messages => messages.filter(one => !one.accepted)),
    [],
  );
  return waiting;
}
