package tests

import (
	"flag"
	"log"
	"testing"
)

// TestMain replaces the default of one test per core. A test with two instances can open 36
// connections, and PostgreSQL allows 100 by default.
func TestMain(m *testing.M) {
	if err := flag.Set("test.parallel", "2"); err != nil {
		log.Fatal(err)
	}
	m.Run()
}
