package chat

// Service is the entry point of the package.
type Service struct{}
