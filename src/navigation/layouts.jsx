import { ThemeProvider } from '../components/layout/ThemeProvider';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { OperatorGate } from '../screens/Operator/OperatorGate';
import { VerificationScreen } from '../screens/Verification/VerificationScreen';

function VerificationGate({ children }) {
  return useCurrentUser().kycStatus === 'approved' ? children : <VerificationScreen />;
}

const renderVerifiedLayout = ({ children }) => <VerificationGate>{children}</VerificationGate>;

/** A link can change the IDs of the open screen. The key then discards its sheets and drafts. */
function renderOperatorLayout({ route, children }) {
  const idParams = Object.entries(route.params ?? {}).filter(([name]) => name.endsWith('Id'));
  return <OperatorGate key={idParams.join()}>{children}</OperatorGate>;
}

/** Returns the React Navigation `layout` that enforces the requirement of a signed-in route. */
export function getRouteLayout({ isVerificationRequired, isOperatorRequired }) {
  if (isOperatorRequired) return renderOperatorLayout;
  return isVerificationRequired ? renderVerifiedLayout : undefined;
}

export const renderDarkLayout = ({ children }) => (
  <ThemeProvider scheme="dark" className="flex-1">
    {children}
  </ThemeProvider>
);
