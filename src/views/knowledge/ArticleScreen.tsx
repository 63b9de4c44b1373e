import type { ReactElement } from 'react';
import { isStaff } from '@models/accounts/Access';
import { useMember } from '@viewmodels/common/SessionViewModel';
import CustomerArticleScreen from './CustomerArticleScreen';
import StaffArticleScreen from './StaffArticleScreen';

export default function ArticleScreen(): ReactElement {
  return isStaff(useMember()) ? (
    <StaffArticleScreen />
  ) : (
    <CustomerArticleScreen />
  );
}
