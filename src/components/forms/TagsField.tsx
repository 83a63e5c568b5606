import {union, without} from 'es-toolkit';
import {MAX_POST_TAGS} from '../../../domain/limits';
import {useSubjects} from '../../hooks/sports/useSubjects';
import {showPicker} from '../sheets/Picker';
import {subjectChoice} from '../follows/SubjectRow';
import {Chip} from '../ui/Chip';
import {Plus, X} from '../ui/icons';
import {Row} from '../ui/Layout';
import {Field, useFieldValue} from './Field';

export function TagsField() {
  const [tags, setTags] = useFieldValue<string[]>('tags');
  const {data: subjects} = useSubjects();
  const choose = () =>
    showPicker({
      title: 'Tag a league, team or player',
      choices: (subjects ?? []).map(subjectChoice),
      onPick: id => setTags(union(tags, [id])),
    });
  return (
    <Field name="tags" label="Tags, so their followers see it">
      <Row wrap>
        {subjects
          ?.filter(subject => tags.includes(subject.targetId))
          .map(({targetId, name}) => (
            <Chip
              key={targetId}
              selected
              icon={X}
              text={name}
              label={`Remove tag ${name}`}
              onPress={() => setTags(without(tags, targetId))}
            />
          ))}
        {tags.length < MAX_POST_TAGS && (
          <Chip
            icon={Plus}
            text="Add a tag"
            disabled={!subjects}
            onPress={choose}
          />
        )}
      </Row>
    </Field>
  );
}
