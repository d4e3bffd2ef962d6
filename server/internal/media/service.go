package media

// Service is the entry point of the package.
type Service struct{}
