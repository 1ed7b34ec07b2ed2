// Replaces the view libraries that need a native runtime.
