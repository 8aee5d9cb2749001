import type {Role} from '../../services/generatedApi';

export const ROLE_LABELS: Record<Role, string> = {owner: 'Owner', staff: 'Staff'};
