package tests

import (
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"netloft/server/internal/apitest"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

// writerPool keeps sending washes for one net, each as a new operation, and records what became of them.
type writerPool struct {
	isStopping atomic.Bool
	writers    sync.WaitGroup

	mutex           sync.Mutex
	acknowledgedIDs []string
	// unacknowledged holds, by event id, the operations that met a 503 or a broken connection.
	unacknowledged map[string]object
}

// startWriters starts one writer for each client.
func startWriters(t *testing.T, netID string, clients []apitest.Client) *writerPool {
	t.Helper()
	pool := &writerPool{unacknowledged: map[string]object{}}
	for _, client := range clients {
		pool.writers.Go(func() {
			for isConnected := true; isConnected && !pool.isStopping.Load(); {
				isConnected = pool.sendWash(t, client, netID)
			}
		})
	}
	t.Cleanup(pool.stop)
	return pool
}

func (p *writerPool) sendWash(t *testing.T, client apitest.Client, netID string) (isConnected bool) {
	t.Helper()
	eventID := apitest.NewID()
	operation := apitest.NewEvent(netID, domain.EventWash, object{"id": eventID})
	response, err := client.TrySend(t, "POST", "/outbox", operation)

	p.mutex.Lock()
	defer p.mutex.Unlock()
	switch {
	case err != nil || response.Status == 503:
		p.unacknowledged[eventID] = operation
	case response.Status == 200:
		p.acknowledgedIDs = append(p.acknowledgedIDs, eventID)
	default:
		t.Errorf("expected status 200 or 503, actual status=%d: %s", response.Status, response.Body)
	}
	return err == nil
}

func (p *writerPool) countAcknowledged() int {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return len(p.acknowledgedIDs)
}

// waitForWrites waits until writeCount more writes have been acknowledged.
func (p *writerPool) waitForWrites(t *testing.T, writeCount int) {
	t.Helper()
	expected := p.countAcknowledged() + writeCount
	expect.WaitUntil(t, "more writes are acknowledged", func() bool { return p.countAcknowledged() >= expected })
}

func (p *writerPool) stop() {
	p.isStopping.Store(true)
	p.writers.Wait()
}

// expectEachWriteOnce retries the unacknowledged writes, as the app would. An acknowledged write is
// never sent again, so it is missing if the server lost it.
func (p *writerPool) expectEachWriteOnce(t *testing.T, client apitest.Client) {
	t.Helper()
	p.stop()
	expected := slices.Clone(p.acknowledgedIDs)
	for eventID, operation := range p.unacknowledged {
		pushUntilAvailable(t, client, operation).ExpectStatus(t, 200)
		expected = append(expected, eventID)
	}

	records := client.PullRecords(t)
	expect.SameElements(t, expected, listEventIDs(records))
	expect.Equal(t, 1+len(expected), records.Nets[0].Version)
}

// pushUntilAvailable retries past the broken connections that the server's pool can still hold.
func pushUntilAvailable(t *testing.T, client apitest.Client, operation object) (response apitest.Response) {
	t.Helper()
	expect.WaitUntil(t, "the database is available", func() bool {
		response = client.Push(t, operation)
		return response.Status != 503
	})
	return response
}
