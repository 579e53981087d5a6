import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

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
  ParticipantEditor: ParticipantParams;
  WishList: ParticipantParams;
  Exclusions: GroupParams;
  ExclusionPicker: GroupParams;
  Draw: GroupParams & { previousDrawId: string | null; allowUnclaimed: boolean };
  PassThePhone: GroupParams;
  Reveal: ParticipantParams;
  Invite: GroupParams;
  Join: undefined;
  Claim: { joinCode: string };
  Welcome: GroupParams;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}
