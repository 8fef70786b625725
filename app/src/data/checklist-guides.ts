import australia from '@grief/content/checklist/australia.json';
import canada from '@grief/content/checklist/canada.json';
import elsewhere from '@grief/content/checklist/elsewhere.json';
import englandWales from '@grief/content/checklist/england-wales.json';
import everywhere from '@grief/content/checklist/everywhere.json';
import ireland from '@grief/content/checklist/ireland.json';
import newZealand from '@grief/content/checklist/new-zealand.json';
import northernIreland from '@grief/content/checklist/northern-ireland.json';
import scotland from '@grief/content/checklist/scotland.json';
import unitedKingdom from '@grief/content/checklist/united-kingdom.json';
import unitedStates from '@grief/content/checklist/united-states.json';
import { JurisdictionGuide, Step, Steps } from '@grief/shared/checklist-content';
import type { Jurisdiction } from '@grief/shared/records/checklist';

export const EVERYWHERE = Step.array().parse(everywhere);

function inUnitedKingdom(file: unknown): JurisdictionGuide {
  const [own, common] = [JurisdictionGuide.parse(file), Steps.parse(unitedKingdom)];
  return { ...own, died: [...own.died, ...common.died], lived: [...common.lived, ...own.lived] };
}

export const GUIDES: Record<Jurisdiction, JurisdictionGuide> = {
  'england-wales': inUnitedKingdom(englandWales),
  scotland: inUnitedKingdom(scotland),
  'northern-ireland': inUnitedKingdom(northernIreland),
  ireland: JurisdictionGuide.parse(ireland),
  'united-states': JurisdictionGuide.parse(unitedStates),
  canada: JurisdictionGuide.parse(canada),
  australia: JurisdictionGuide.parse(australia),
  'new-zealand': JurisdictionGuide.parse(newZealand),
  elsewhere: JurisdictionGuide.parse(elsewhere),
};
