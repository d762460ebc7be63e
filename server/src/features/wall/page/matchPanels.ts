import type { Person } from '@league/contract';
import { describeMargin } from '@league/rules';
import { h, type ComponentChild } from 'preact';
import type { Wall } from '../findWall.ts';
import type { WallContent } from '../queries.ts';
import { names, panel } from './panel.ts';

const CONCEDED = { walkover: 'w/o', retired: 'ret.' };

export function matchPanels({ competition }: Wall, content: WallContent): ComponentChild {
  const latest = content.latest.map(({ sideA, sideB, result }) => {
    const { outcome, winner } = result;
    const score = outcome === 'played' ? describeMargin(competition, result) : CONCEDED[outcome];
    return winner === 'A' ? meeting(sideA, score, sideB) : meeting(sideB, score, sideA);
  });
  const toPlay = content.toPlay.map(({ sideA, sideB }) => meeting(sideA, 'v', sideB));
  return [matchPanel('Latest results', latest), matchPanel('To play', toPlay)];
}

function matchPanel(title: string, rows: ComponentChild[]): ComponentChild {
  return rows.length > 0 && panel({ kind: 'matches', title, titleSpan: 3, rows });
}

function meeting(left: Person[], between: string, right: Person[]): ComponentChild {
  return [
    h('td', null, names(left)),
    h('td', { class: 'between' }, between),
    h('td', null, names(right)),
  ];
}
