import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList} from 'react-native';
import {Screen} from '../../components/Screen';
import {SectionLabel} from '../../components/SectionLabel';
import {selectTeam} from '../../features/team/memberSelectors';
import {selectIsOwner, selectUserId} from '../../features/workspace/workspaceSelectors';
import {useContentStyle} from '../../hooks/useContentStyle';
import {useAppSelector} from '../../hooks/useStore';
import {InviteForm} from './components/InviteForm';
import {LeaveTeam} from './components/LeaveTeam';
import {MemberRow} from './components/MemberRow';
import {useTeamSummary} from './useTeamSummary';

export function TeamScreen(): ReactElement {
  const {t} = useTranslation('team');
  const contentStyle = useContentStyle();
  const summary = useTeamSummary();
  const {active, invited} = useAppSelector(selectTeam);
  const isOwner = useAppSelector(selectIsOwner);
  const userId = useAppSelector(selectUserId);
  const ownMember = active.find(({user_id}) => user_id === userId);
  const sections = [
    {key: 'active', label: t('sections.active'), data: active},
    {key: 'invited', label: t('sections.invited'), data: invited},
  ].filter(({data}) => data.length > 0);

  return (
    <Screen title={t('title')} subtitle={summary}>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={contentStyle}
        ListHeaderComponent={isOwner ? <InviteForm /> : null}
        ListFooterComponent={!isOwner && ownMember ? <LeaveTeam memberId={ownMember.id} /> : null}
        renderSectionHeader={({section}) => <SectionLabel label={section.label} />}
        renderItem={({item}) => <MemberRow member={item} />}
      />
    </Screen>
  );
}
