import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { GroupPreview } from '@/lib/domain/types';

interface GroupParams {
  groupId: string;
}

interface ParticipantParams extends GroupParams {
  participantId: string;
}

export type RouteParams = {
  Home: undefined;
  Settings: undefined;
  /** Creates a group if no `groupId` is given. */
  GroupEditor: GroupParams | undefined;
  Group: GroupParams;
  /** The preview of a pasted list. */
  AddNames: GroupParams & { names: string[] };
  ParticipantEditor: ParticipantParams;
  WishList: ParticipantParams;
  Exclusions: GroupParams;
  ExclusionPicker: GroupParams;
  Draw: GroupParams & { previousDrawId: string | null; allowUnclaimed: boolean };
  PassThePhone: GroupParams;
  Reveal: ParticipantParams;
  Invite: GroupParams;
  Join: undefined;
  /** `preview` saves a request if the caller has just looked the code up. */
  Claim: { joinCode: string; preview?: GroupPreview };
  Welcome: ParticipantParams;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

/** Returns the stack that shows a group, with Home below it, for `navigation.reset`. */
export function getGroupRoutes(groupId: string): { name: keyof RouteParams; params?: object }[] {
  return [{ name: 'Home' }, { name: 'Group', params: { groupId } }];
}

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}
