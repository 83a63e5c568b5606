import {greatest, sum} from 'd3-array';
import {useState} from 'react';
import {ratio} from '../../../domain/stats/counts';
import {leagueShots} from '../../../domain/stats/season';
import {
  readZones,
  type ZoneId,
  type ZoneReading,
} from '../../../domain/stats/shots';
import {formatValue} from '../../../domain/stats/stat';
import {countOf} from '../../../domain/text';
import {ShotMap} from '../charts/ShotMap';
import {Card} from '../ui/Card';
import {Target} from '../ui/icons';
import {Empty} from '../ui/States';
import {Table} from '../ui/Table';
import {Caption, Text} from '../ui/Text';
import type {PlayerViewProps} from './Overview';

const VERDICTS = {
  above: 'above',
  below: 'below',
  even: 'about level with',
  few: 'too few to set against',
};

const zoneInWords = ({
  name,
  made,
  attempts,
  verdict,
  leagueRate,
}: ZoneReading) =>
  `${name}: ${made} of ${attempts}, ${VERDICTS[verdict]} the league’s ${formatValue('percent', leagueRate)}.`;

export function Shots({season, player}: PlayerViewProps) {
  const [pickedId, setPickedId] = useState<ZoneId>();
  const zones = readZones(player.shots, leagueShots(season));
  const total = sum(zones, zone => zone.attempts);
  if (total === 0) {
    return (
      <Empty
        icon={Target}
        title="No shot locations"
        text="We have none of hers for this season. Her shooting percentages are under Stats."
      />
    );
  }
  const picked =
    zones.find(zone => zone.id === pickedId) ??
    greatest(zones, zone => zone.attempts)!;
  return (
    <>
      <Card title="Where she shoots" note={countOf(total, 'shot')}>
        <ShotMap
          zones={zones}
          picked={picked.id}
          onPick={setPickedId}
          summary={`Shot map. ${zones.map(zoneInWords).join(' ')}`}
        />
        <Text tone="body">{zoneInWords(picked)}</Text>
        <Caption>▲ above the league’s average, ▼ below it. Tap a zone.</Caption>
      </Card>
      <Card>
        <Table
          title="Zone"
          items={zones}
          headOf={zone => ({
            label: zone.name,
            detail: `${formatValue('percent', zone.attempts / total)} of shots`,
          })}
          columns={[
            {
              title: 'Hers',
              strong: true,
              cell: zone =>
                formatValue('percent', ratio(zone.made, zone.attempts)),
            },
            {
              title: 'League',
              cell: zone => formatValue('percent', zone.leagueRate),
            },
            {title: 'Made', cell: zone => `${zone.made}-${zone.attempts}`},
          ]}
        />
      </Card>
    </>
  );
}
