import type { RouteDefinition } from '../navigation/route-definition';
import { DeleteGroupScreen } from '../staff/delete-group-screen';
import { GroupSettingsScreen } from '../staff/group-settings-screen';
import { MemberDetailScreen } from '../staff/member-detail-screen';
import { StaffScreen } from '../staff/staff-screen';
import { TransferOwnershipScreen } from '../staff/transfer-ownership-screen';
import { ChangePasswordScreen } from './change-password-screen';
import { DeleteAccountScreen } from './delete-account-screen';
import { ProfileFormScreen } from './profile-form-screen';
import { ProfileScreen } from './profile-screen';

export interface ProfileRouteParams {
  Profile: undefined;
  ProfileForm: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Staff: undefined;
  MemberDetail: { id: string };
  TransferOwnership: undefined;
  GroupSettings: undefined;
  DeleteGroup: undefined;
}

export const profileRoutes: RouteDefinition[] = [
  { name: 'Profile', component: ProfileScreen, titleKey: 'profile.title' },
  { name: 'ProfileForm', component: ProfileFormScreen, titleKey: 'profile.edit' },
  { name: 'ChangePassword', component: ChangePasswordScreen, titleKey: 'profile.changePassword' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, titleKey: 'profile.deletion.title' },
  { name: 'Staff', component: StaffScreen, titleKey: 'profile.staff.title', access: 'owner' },
  {
    name: 'MemberDetail',
    component: MemberDetailScreen,
    titleKey: 'profile.staff.member',
    access: 'owner',
  },
  {
    name: 'TransferOwnership',
    component: TransferOwnershipScreen,
    titleKey: 'profile.staff.transfer.action',
    access: 'owner',
  },
  {
    name: 'GroupSettings',
    component: GroupSettingsScreen,
    titleKey: 'profile.groupSettings.title',
    roles: ['owner', 'manager'],
  },
  {
    name: 'DeleteGroup',
    component: DeleteGroupScreen,
    titleKey: 'profile.groupDeletion.title',
    access: 'owner',
  },
];
