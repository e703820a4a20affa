export const CertificateScreen = () => null;
