import { differsFromPlan } from '@grief/shared/contract/memorial';
import { placeOfZone } from '@grief/shared/zoned-time';
import type { ReactNode } from 'react';
import { useDevice } from '../../../device/context';
import { Button } from '../../../ui/button';
import { Checkbox } from '../../../ui/choice';
import { Field } from '../../../ui/field';
import { Section, Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { asDate, asText, LABELS, type Form } from './form';

const WEB_ADDRESS = { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false } as const;

export function ServicePart(form: Form): ReactNode {
  const { DateField } = useDevice();
  const { draft, planned, change } = form;
  const blank = !draft.serviceDate && !draft.serviceVenue;
  return (
    <>
      <Checkbox
        label={LABELS.showService}
        hint="Anyone who has the link will see when and where it is."
        value={draft.showService}
        onChange={(showService) => change({ showService, ...(showService && blank && planned) })}
      />
      {draft.showService && (
        <>
          <Notice text={differsFromPlan(draft, planned) && 'The funeral plan has a different day or time.'}>
            <Button
              label="Use the plan's day and time"
              onPress={() => change({ ...planned, serviceVenue: draft.serviceVenue })}
            />
          </Notice>
          <DateField {...asDate(form, 'serviceDate')} />
          <DateField
            {...asDate(form, 'serviceTime')}
            mode="time"
            hint={`In ${placeOfZone(draft.serviceTimeZone)} time. The time zone is set in the funeral plan.`}
            onChange={(serviceTime) => change({ serviceTime, serviceTimeZone: planned.serviceTimeZone })}
          />
          <Field serif {...asText(form, 'serviceVenue')} autoCapitalize="words" />
          <Field
            serif
            {...asText(form, 'serviceAddress')}
            hint="With its postcode, so that visitors can get directions."
            autoComplete="off"
          />
          <Field
            serif
            multiline
            {...asText(form, 'serviceNotes')}
            hint="What to wear, flowers, parking, where everyone will go afterwards."
          />
          <Field {...WEB_ADDRESS} {...asText(form, 'livestreamUrl')} hint="For those who cannot be there." />
        </>
      )}
      <Section title="Donations" hint="Leave these empty, and the page will not mention donations.">
        <Stack gap={24}>
          <Field serif {...asText(form, 'donationCause')} />
          <Field {...WEB_ADDRESS} {...asText(form, 'donationUrl')} hint="No money passes through this app." />
        </Stack>
      </Section>
    </>
  );
}
