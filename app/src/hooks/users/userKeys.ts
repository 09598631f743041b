export { userKeys } from '../../services/cache/userCache';
