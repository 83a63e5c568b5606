import {SubjectRow} from '../../components/follows/SubjectRow';
import {Screen} from '../../components/page/Screen';
import {Stack} from '../../components/ui/Layout';
import {SearchList} from '../../components/ui/SearchList';
import {Loaded} from '../../components/ui/States';
import {useFollows} from '../../hooks/account/useFollows';
import {searchTextOf, useSubjects} from '../../hooks/sports/useSubjects';

export function SearchScreen() {
  const {ids: followed} = useFollows();
  return (
    <Screen title="Search">
      <Stack fill inset>
        <Loaded of={useSubjects()}>
          {subjects => (
            <SearchList
              autoFocus
              label="Search teams and players"
              items={subjects}
              textOf={searchTextOf}
              renderRow={subject => (
                <SubjectRow
                  subject={subject}
                  followed={followed.has(subject.targetId)}
                />
              )}
            />
          )}
        </Loaded>
      </Stack>
    </Screen>
  );
}
