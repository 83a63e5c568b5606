import {useState} from 'react';
import {communityApi} from '../../../domain/api/community';
import type {Comment} from '../../../domain/community/models';
import {MAX_CHARACTERS} from '../../../domain/limits';
import {useSignInGate} from '../../hooks/account/useSignInGate';
import {
  clientIdOf,
  newClientId,
  readDraft,
  setDraft,
} from '../../hooks/app/drafts';
import {tryWrite} from '../../hooks/app/toast';
import {useForm} from '../../hooks/app/useForm';
import {useCallServer} from '../../hooks/app/useServices';
import {useSteady} from '../../hooks/app/useSteady';
import {useComments} from '../../hooks/community/usePost';
import {TextField} from '../forms/Field';
import {SheetForm} from '../forms/FormScreen';
import {SendBar} from '../forms/SendBar';
import {deleteItem} from '../sheets/menus';
import {closeSheet, showSheet} from '../sheets/sheet';
import {Button} from '../ui/Button';
import {Section} from '../ui/Card';
import {PenLine} from '../ui/icons';
import {Stack} from '../ui/Layout';
import {Loaded} from '../ui/States';
import {Text} from '../ui/Text';
import {Byline} from './Byline';

function CommentEditor({
  comment: {id, authorId, postId, body},
}: {
  comment: Comment;
}) {
  const call = useCallServer();
  const form = useForm({
    initialValues: {postId, clientId: clientIdOf(id, authorId ?? ''), body},
    schema: communityApi.saveComment.input,
    submit: input => call('community', 'saveComment', input).then(closeSheet),
  });
  return (
    <SheetForm form={form} submitLabel="Save">
      <TextField
        name="body"
        label="Comment"
        multiline
        most={MAX_CHARACTERS.comment}
      />
    </SheetForm>
  );
}

function CommentRow({comment}: {comment: Comment}) {
  const call = useCallServer();
  const ownItems = [
    {
      title: 'Edit',
      icon: PenLine,
      onPress: () =>
        showSheet({
          title: 'Edit your comment',
          body: <CommentEditor comment={comment} />,
        }),
    },
    deleteItem('comment', 'This can’t be undone.', () =>
      tryWrite(() =>
        call('community', 'deleteComment', {commentId: comment.id}),
      ),
    ),
  ];
  return (
    <Stack>
      <Byline of={comment} ownItems={ownItems} />
      <Text tone="body">{comment.body}</Text>
    </Stack>
  );
}

export function Comments({postId}: {postId: string}) {
  const comments = useComments(postId);
  return (
    <Section title="Comments">
      <Loaded of={comments} rows={2}>
        {all =>
          all.length ? (
            [...all]
              .reverse()
              .map(comment => <CommentRow key={comment.id} comment={comment} />)
          ) : (
            <Text tone="muted">No comments yet. Say something.</Text>
          )
        }
      </Loaded>
      {comments.showEarlier && (
        <Button
          kind="plain"
          label="Show earlier comments"
          onPress={comments.showEarlier}
        />
      )}
    </Section>
  );
}

export function CommentBar({postId}: {postId: string}) {
  const call = useCallServer();
  const [clientId, setClientId] = useState(newClientId);
  const [problem, setProblem] = useState<string>();

  const save = useSteady(async () => {
    const draft = readDraft(postId);
    const {data, error} = communityApi.saveComment.input.safeParse({
      postId,
      clientId,
      body: draft,
    });
    setProblem(error?.issues[0]?.message);
    if (data) {
      await call('community', 'saveComment', data);
      // She may have typed on while it was on its way.
      setDraft(postId, readDraft(postId).replace(draft, ''));
      setClientId(newClientId());
    }
  });
  const send = useSignInGate('comment', 'comment', () => tryWrite(save));

  return (
    <SendBar
      label="Add a comment"
      place={postId}
      most={MAX_CHARACTERS.comment}
      problem={problem}
      onType={() => setProblem(undefined)}
      onSend={send}
    />
  );
}
